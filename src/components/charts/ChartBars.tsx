import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Text } from '../common/Text';
import { StackedBar, type ChartSeries } from './StackedBar';

const PLOT_HEIGHT = 132;

interface ChartBarProps {
  label: string;
  valueText: string;
  accessibilityLabel: string;
  series: ChartSeries[];
  values: number[];
  /** The bar's length relative to the longest one, from 0 to 1. */
  ratio: number;
}

export function VerticalBar({
  label,
  valueText,
  accessibilityLabel,
  ratio,
  ...segments
}: ChartBarProps): ReactNode {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.column}>
      <Text variant="secondary" style={[styles.centered, { marginTop: PLOT_HEIGHT * (1 - ratio) }]}>
        {valueText}
      </Text>
      <View style={[styles.verticalBar, { height: PLOT_HEIGHT * ratio }]}>
        <StackedBar isVertical {...segments} />
      </View>
      <Text variant="secondary" style={styles.centered}>
        {label}
      </Text>
    </View>
  );
}

export function HorizontalBar({
  label,
  valueText,
  accessibilityLabel,
  ratio,
  ...segments
}: ChartBarProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.row}>
      <View style={styles.rowText}>
        <Text variant="secondary" style={styles.rowLabel}>
          {label}
        </Text>
        <Text variant="secondaryMedium">{valueText}</Text>
      </View>
      <View style={[styles.horizontalBar, { backgroundColor: colors.surfaceVariant }]}>
        <View style={[styles.horizontalBar, { width: `${100 * ratio}%` }]}>
          <StackedBar isVertical={false} {...segments} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: 4 },
  centered: { textAlign: 'center' },
  verticalBar: {
    width: '72%',
    maxWidth: 102,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    overflow: 'hidden',
  },
  row: { gap: 2 },
  rowText: { flexDirection: 'row', gap: 12 },
  rowLabel: { flex: 1 },
  horizontalBar: { height: 10, borderRadius: 5, overflow: 'hidden' },
});
