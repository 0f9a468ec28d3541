import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import type { ColorName } from '../../../constants/colors';
import { RADIUS } from '../../../constants/dimensions';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { parseWallClock } from '../../../utils/calendarDate';
import { countVacancies } from '../../shifts/shiftAppearance';
import {
  arePropsDeepEqual,
  describeDay,
  type CalendarDay,
  type DayCellProps,
} from '../calendarDay';
import { useDropTarget } from '../gestures/dragContext';
import { AvailabilityMark, VacancyMark } from './DayMarks';

function getNumberColor(day: CalendarDay, hasOwnShift: boolean): ColorName {
  if (day.isSelected) return 'surface';
  if (hasOwnShift) return 'info';
  return day.isInPeriod ? 'onSurface' : 'onSurfaceVariant';
}

export const CompactDayCell = memo(function CompactDayCell({
  day,
  onSelect,
}: DayCellProps): ReactNode {
  const { colors } = useAppTheme();
  const dropTargetRef = useDropTarget(day.date);
  const hasOwnShift = day.shifts.some(({ isMine }) => isMine);
  const vacancyCount = countVacancies(...day.shifts);

  return (
    <View ref={dropTargetRef} collapsable={false} testID={`day-${day.date}`} style={styles.cell}>
      <Touchable
        aria-label={describeDay(day)}
        style={styles.touchable}
        onPress={() => onSelect(day.date)}
      >
        <View
          style={[
            styles.number,
            hasOwnShift && [styles.ownShift, { backgroundColor: colors.infoContainer }],
            day.isSelected && { backgroundColor: colors.onSurface },
            day.isToday && [styles.today, { borderColor: colors.primaryText }],
          ]}
        >
          <Text
            variant={day.isInPeriod && day.shifts.length > 0 ? 'secondaryStrong' : 'secondary'}
            color={getNumberColor(day, hasOwnShift)}
            maxFontSizeMultiplier={1.3}
            style={styles.numberText}
          >
            {parseWallClock(day.date).date()}
          </Text>
        </View>
        <View style={styles.marks}>
          {vacancyCount > 0 && <VacancyMark count={vacancyCount} />}
          {day.sessions.length > 0 && <Icon name="school-outline" size={13} />}
          {day.availability?.isAvailable && <AvailabilityMark />}
        </View>
      </Touchable>
    </View>
  );
}, arePropsDeepEqual);

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch' },
  touchable: { alignItems: 'center', gap: 1, paddingTop: 2, borderRadius: RADIUS.control },
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
  },
  numberText: { fontSize: 15 },
  ownShift: { borderRadius: 9 },
  today: { borderWidth: 2 },
  marks: { flexDirection: 'row', alignItems: 'center', height: 15 },
});
