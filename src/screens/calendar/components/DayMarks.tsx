import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { TONE_COLORS } from '../../../constants/colors';
import { RADIUS } from '../../../constants/dimensions';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { parseWallClock } from '../../../utils/calendarDate';
import { getVacancyTone } from '../../shifts/shiftAppearance';
import type { CalendarDay } from '../calendarDay';

export function VacancyMark({ count }: { count: number }): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, background } = TONE_COLORS[getVacancyTone(count)];
  return (
    <View style={[styles.vacancy, { backgroundColor: colors[background] }]}>
      <Text variant="label" color={foreground} allowFontScaling={false} style={styles.vacancyText}>
        {`−${count}`}
      </Text>
    </View>
  );
}

export function AvailabilityMark(): ReactNode {
  const { colors } = useAppTheme();
  return <View style={[styles.availability, { backgroundColor: colors.success }]} />;
}

/** The top of a wide cell: the day of the month, and the member's availability. */
export function DayHeading({ day }: { day: CalendarDay }): ReactNode {
  const { colors } = useAppTheme();
  const color = day.isInPeriod ? 'onSurface' : 'onSurfaceVariant';
  return (
    <View style={styles.heading}>
      <View style={[styles.number, day.isToday && { backgroundColor: colors.primary }]}>
        <Text variant="label" color={day.isToday ? 'onPrimary' : color} maxFontSizeMultiplier={1.3}>
          {parseWallClock(day.date).date()}
        </Text>
      </View>
      {day.availability?.isAvailable && <AvailabilityMark />}
    </View>
  );
}

const styles = StyleSheet.create({
  availability: { width: 6, height: 6, marginHorizontal: 2, borderRadius: 3 },
  vacancy: { paddingHorizontal: 4, borderRadius: 6 },
  vacancyText: { fontSize: 12, lineHeight: 15 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 5,
  },
  number: {
    minWidth: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
  },
});
