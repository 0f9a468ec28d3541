import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { formatShortWeekday } from '../../../utils/dateFormat';
import type { CalendarDay } from '../calendarDay';

interface GridCardProps {
  days: CalendarDay[];
  hasCompactCells: boolean;
  children: ReactNode;
}

/** The frame of a month or week, with the weekday above each column. */
export function GridCard({ days, hasCompactCells, children }: GridCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.header}>
        {days.slice(0, 7).map(({ date }, index) => (
          <Text
            key={index}
            variant="caption"
            maxFontSizeMultiplier={1.3}
            style={hasCompactCells ? styles.compactWeekday : styles.wideWeekday}
          >
            {formatShortWeekday(date)}
          </Text>
        ))}
      </View>
      <View style={styles.cells}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  header: { flexDirection: 'row' },
  compactWeekday: { flex: 1, paddingTop: 8, paddingBottom: 2, textAlign: 'center' },
  wideWeekday: { flex: 1, padding: 8 },
  // Hides the last column's border under the card's.
  cells: { marginRight: -1 },
});
