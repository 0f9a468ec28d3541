import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shift } from '../../../services/shifts';
import { ShiftRequestButtons } from '../../replacements/components/ShiftRequestButtons';
import { useRequestTargets } from '../../replacements/useRequestTargets';
import { CandidateSection } from '../../shifts/components/CandidateSection';
import { CrewList } from '../../shifts/components/CrewList';

export default function CrewPreview({ shift }: { shift: Shift }): ReactNode {
  const requestTargets = useRequestTargets(shift);
  return (
    <View style={styles.stack}>
      <CrewList shift={shift} />
      <ShiftRequestButtons isSecondary targets={requestTargets} />
      <CandidateSection shift={shift} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 16 },
});
