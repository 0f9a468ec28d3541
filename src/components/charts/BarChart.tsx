import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { HorizontalBar, VerticalBar } from './ChartBars';
import { sumValues, type ChartSeries } from './StackedBar';

const AVERAGE_CHARACTER_WIDTH = 8;

interface BarChartProps {
  title: string;
  series: ChartSeries[];
  /** Each bar has one value per series. `valueText` replaces the text of their sum. */
  bars: { label: string; values: number[]; valueText?: string }[];
  formatValue(value: number): string;
  /** Scales each bar to its own sum, so that bars compare shares rather than totals. */
  isNormalized?: boolean;
}

function LegendItem({ label, color }: ChartSeries): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.legendItem}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

/** Stacked bars in a card. They are vertical when their text fits side by side. */
export function BarChart({
  title,
  series,
  bars,
  formatValue,
  isNormalized,
}: BarChartProps): ReactNode {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const maximum = Math.max(1, ...bars.map(bar => sumValues(bar.values)));
  const barProps = bars.map(({ label, values, valueText = formatValue(sumValues(values)) }) => ({
    label,
    values,
    valueText,
    ratio: isNormalized && sumValues(values) > 0 ? 1 : sumValues(values) / maximum,
    accessibilityLabel: [
      label,
      ...series.map((entry, index) => `${entry.label} ${formatValue(values[index] ?? 0)}`),
    ].join(', '),
  }));
  const maxCharacterCount = width / bars.length / (AVERAGE_CHARACTER_WIDTH * fontScale);
  const isVertical = barProps.every(({ label, valueText }) =>
    [valueText, ...label.split(' ')].every(word => word.length <= maxCharacterCount),
  );
  const Bar = isVertical ? VerticalBar : HorizontalBar;

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {series.length > 1 && (
          <View style={styles.header}>
            {series.map(entry => (
              <LegendItem key={entry.label} {...entry} />
            ))}
          </View>
        )}
      </View>
      <View
        style={isVertical ? styles.columns : styles.rows}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {barProps.map(bar => (
          <Bar key={bar.label} series={series} {...bar} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  columns: { flexDirection: 'row', gap: 2 },
  rows: { gap: 12 },
});
