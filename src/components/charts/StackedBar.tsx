import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { ColorName } from '../../constants/colors';
import { useAppTheme } from '../../hooks/useAppTheme';

export interface ChartSeries {
  label: string;
  color: ColorName;
}

interface StackedBarProps {
  series: ChartSeries[];
  /** One value per series. */
  values: number[];
  isVertical: boolean;
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Fills its parent with one segment per series, from the bottom or from the left. */
export function StackedBar({ series, values, isVertical }: StackedBarProps): ReactNode {
  const { colors } = useAppTheme();
  const total = sumValues(values);
  if (total === 0) return null;

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      {series.map(({ label, color }, index) => {
        const offset = (100 * sumValues(values.slice(0, index))) / total;
        const length = (100 * (values[index] ?? 0)) / total;
        const bounds = isVertical
          ? { y: 100 - offset - length, width: 100, height: length }
          : { x: offset, width: length, height: 100 };
        return <Rect key={label} {...bounds} fill={colors[color]} />;
      })}
    </Svg>
  );
}
