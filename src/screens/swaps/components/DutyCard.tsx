import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/common/Avatar';
import { CardList } from '../../../components/common/Card';
import { DetailsText } from '../../../components/common/DetailsText';
import { ListRow } from '../../../components/common/ListRow';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Duty } from '../../../services/swaps';
import { PeriodHeading } from '../../replacements/components/PeriodHeading';
import { useDutyDetails } from '../../shifts/useDutyDetails';

interface DutyCardProps {
  title: string;
  duty: Duty;
  /** Makes the title open the shift. */
  hasLink?: boolean;
}

export function DutyCard({ title, duty, hasLink }: DutyCardProps): ReactNode {
  const navigation = useAppNavigation();
  const details = useDutyDetails(duty);
  const openShift = (): void => navigation.navigate('Shift', { shiftId: duty.shiftId });

  return (
    <CardList>
      <ListRow
        leading={<Avatar name={duty.memberName} size={32} />}
        title={title}
        onPress={hasLink ? openShift : undefined}
      />
      <View style={styles.period}>
        <PeriodHeading period={duty} variant="title" />
        <DetailsText>{details}</DetailsText>
      </View>
    </CardList>
  );
}

const styles = StyleSheet.create({ period: { padding: 14 } });
