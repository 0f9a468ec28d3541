import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/colors';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface StatusAppearance {
  tone: Tone;
  icon: IconName;
}

/** A status is always a word, an icon and a colour together. */
export function StatusBadge({
  label,
  tone,
  icon,
}: StatusAppearance & { label: string }): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={15} color={foreground} />
        <Text variant="label" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 13,
  },
  label: { flexShrink: 1 },
});
