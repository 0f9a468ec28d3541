import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPeriodEmpty, type DayGridProps } from '../calendarDay';
import { useCalendarLayout } from '../useCalendarLayout';
import { CompactDayCell } from './CompactDayCell';
import { DayColumn } from './DayColumn';
import { GridCard } from './GridCard';

/** Leaves the loading, empty or error state under the columns in view. */
const EMPTY_COLUMN_HEIGHT = 72;

/** A strip of dates on phones, and seven columns with the crews on wider screens. */
export function WeekGrid({ days, onSelect }: DayGridProps): ReactNode {
  const { hasCompactCells, gridHeight } = useCalendarLayout();
  const minHeight = isPeriodEmpty(days) ? EMPTY_COLUMN_HEIGHT : gridHeight;
  const Cell = hasCompactCells ? CompactDayCell : DayColumn;
  return (
    <GridCard days={days} hasCompactCells={hasCompactCells}>
      <View style={[styles.row, hasCompactCells ? styles.strip : { minHeight }]}>
        {days.map(day => (
          <View key={day.date} style={styles.cell}>
            <Cell day={day} onSelect={onSelect} />
          </View>
        ))}
      </View>
    </GridCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  strip: { paddingBottom: 4 },
  cell: { flex: 1 },
});
