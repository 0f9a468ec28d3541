import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useAppTheme } from '../../hooks/useAppTheme';

interface MeterBarProps {
  segments: { value: number; color: ColorName }[];
  total: number;
}

/** Decorative: state its values in text beside it. */
export function MeterBar({ segments, total }: MeterBarProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, color }) => (
          <View
            key={color}
            style={[
              styles.segment,
              { width: `${(100 * value) / total}%`, backgroundColor: colors[color] },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 2, height: 8, borderRadius: 4, overflow: 'hidden' },
  segment: { flexShrink: 1 },
});
