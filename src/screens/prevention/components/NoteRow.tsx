import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { Text } from '../../../components/common/Text';
import { TONE_COLORS } from '../../../constants/colors';
import { useAppTheme } from '../../../hooks/useAppTheme';

export interface Note {
  icon: IconName;
  label: string;
  text: string;
  isHazard?: boolean;
}

/** A titled paragraph in a CardList. */
export function NoteRow({ icon, label, text, isHazard }: Note): ReactNode {
  const { colors } = useAppTheme();
  const tone = isHazard ? 'error' : 'neutral';
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={[styles.row, isHazard && { backgroundColor: colors[background] }]}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="secondaryStrong" color={foreground}>
          {label}
        </Text>
        <Text selectable variant={isHazard ? 'bodyStrong' : 'body'}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  text: { flex: 1 },
});
