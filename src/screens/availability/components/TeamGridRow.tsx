import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { CalendarDate } from '../../../utils/calendarDate';

interface TeamGridRowProps {
  /** Above the days on phones, and before them on wider screens. */
  heading?: ReactNode;
  dates: CalendarDate[];
  isHeader?: boolean;
  renderDay(date: CalendarDate): ReactNode;
}

/** Aligns the columns of the team grid's header and member rows. */
export function TeamGridRow({ heading, dates, isHeader, renderDay }: TeamGridRowProps): ReactNode {
  const isWide = useLayoutSize() !== 'compact';
  return (
    <View style={[styles.row, isWide && styles.wideRow, isHeader && styles.header]}>
      <View style={isWide ? styles.wideHeading : styles.heading}>{heading}</View>
      <View style={[styles.days, isWide && styles.wideDays]}>
        {dates.map(date => (
          <View key={date} style={styles.day}>
            {renderDay(date)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: 12, paddingVertical: 10 },
  wideRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  header: { rowGap: 0, paddingVertical: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  wideHeading: { width: 180 },
  days: { flexDirection: 'row', gap: 4 },
  wideDays: { flex: 1, gap: 10 },
  day: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: 2 },
});
