import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { DayGridProps } from '../calendarDay';
import { CompactDayCell } from './CompactDayCell';
import { DayColumn } from './DayColumn';
import { GridCard } from './GridCard';

/** A strip of dates on phones, and seven columns with the crews on wider screens. */
export function WeekGrid({ days, onSelect }: DayGridProps): ReactNode {
  const isCompact = useLayoutSize() === 'compact';
  const Cell = isCompact ? CompactDayCell : DayColumn;
  return (
    <GridCard days={days} hasCompactCells={isCompact}>
      <View style={[styles.row, isCompact && styles.strip]}>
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
