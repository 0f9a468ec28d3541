import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import type { CalendarDate } from '../../../utils/calendarDate';
import type { CalendarDay } from '../calendarDay';
import { CompactDayCell } from './CompactDayCell';
import { WeekdayHeader } from './WeekdayHeader';

export function WeekStrip({
  days,
  onSelect,
}: {
  days: CalendarDay[];
  onSelect(date: CalendarDate): void;
}): ReactNode {
  return (
    <Card style={styles.card}>
      <WeekdayHeader days={days} />
      <View style={styles.days}>
        {days.map(day => (
          <View key={day.date} style={styles.day}>
            <CompactDayCell day={day} onSelect={onSelect} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: 6, gap: 0 },
  days: { flexDirection: 'row' },
  day: { flex: 1 },
});
