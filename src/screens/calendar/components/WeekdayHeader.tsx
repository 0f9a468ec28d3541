import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { formatShortWeekday } from '../../../utils/dateFormat';
import type { CalendarDay } from '../calendarDay';

export function WeekdayHeader({ days }: { days: CalendarDay[] }): ReactNode {
  const isCompact = useLayoutSize() === 'compact';
  return (
    <View aria-hidden style={styles.row}>
      {days.slice(0, 7).map(({ date }) => (
        <Text
          key={date}
          variant="caption"
          maxFontSizeMultiplier={1.3}
          style={isCompact ? styles.compact : styles.wide}
        >
          {formatShortWeekday(date)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  compact: { flex: 1, paddingTop: 8, paddingBottom: 2, textAlign: 'center' },
  wide: { flex: 1, padding: 8 },
});
