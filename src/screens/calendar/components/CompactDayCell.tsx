import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GridButton } from '../../../components/common/GridButton';
import { Text } from '../../../components/common/Text';
import type { ColorName } from '../../../constants/colors';
import { RADIUS } from '../../../constants/dimensions';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { countVacancies } from '../../shifts/shiftAppearance';
import {
  arePropsDeepEqual,
  describeDay,
  getDayOfMonth,
  type CalendarDay,
  type DayCellProps,
} from '../calendarDay';
import { useDropTarget } from '../gestures/dragContext';
import { OwnStatusMark, TrainingMark, VacancyMark } from './DayMarks';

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
      <GridButton label={describeDay(day)} style={styles.button} onPress={() => onSelect(day.date)}>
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
            {getDayOfMonth(day)}
          </Text>
        </View>
        <View style={styles.marks}>
          {vacancyCount > 0 && <VacancyMark count={vacancyCount} />}
          {day.sessions.length > 0 && <TrainingMark />}
          <OwnStatusMark day={day} />
        </View>
      </GridButton>
    </View>
  );
}, arePropsDeepEqual);

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch' },
  button: { alignItems: 'center', gap: 1, paddingTop: 2, borderRadius: RADIUS.control },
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
