import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import type { ShiftSummary } from '../../../services/shifts';
import { getShiftTone } from '../../shifts/shiftAppearance';
import { arePropsDeepEqual, type DayCellProps } from '../calendarDay';
import { CELL_PADDING, DayFrame } from './DayFrame';
import { SessionPill } from './SessionPill';
import { ShiftPill } from './ShiftPill';

const MAX_PILL_COUNT = 3;

/**
 * When some must be hidden, the member's own shifts and those with a vacancy stay. The segments of
 * on-call blocks come first, so that they line up from day to day.
 */
function selectVisibleShifts(shifts: ShiftSummary[], maxCount: number): ShiftSummary[] {
  const ordered = [...shifts.filter(({ block }) => block), ...shifts.filter(({ block }) => !block)];
  const visible = [
    ...ordered.filter(shift => getShiftTone(shift) !== 'neutral'),
    ...ordered.filter(shift => getShiftTone(shift) === 'neutral'),
  ].slice(0, maxCount);
  return ordered.filter(shift => visible.includes(shift));
}

interface MonthPillProps {
  shift: ShiftSummary;
  /** False where the bar's label on an earlier day already identifies its block. */
  repeatsBlockLabel: boolean;
}

/** The segments of a block extend to the cell's edges, which joins them into one bar. */
const MonthPill = memo(function MonthPill({ shift, repeatsBlockLabel }: MonthPillProps): ReactNode {
  const { start, end } = shift.block ?? shift;
  const joinsPrevious = start !== shift.start;
  return (
    <ShiftPill
      shift={shift}
      style={[joinsPrevious && styles.joinsPrevious, end !== shift.end && styles.joinsNext]}
      isBlank={joinsPrevious && !repeatsBlockLabel && getShiftTone(shift) === 'neutral'}
    />
  );
});

function HiddenShiftCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.hiddenCount}>
      <Text variant="caption">{t('shifts.calendar.hiddenCount', { count })}</Text>
    </View>
  );
}

export const WideDayCell = memo(function WideDayCell({
  day,
  onSelect,
  minHeight,
  startsWeek,
}: DayCellProps & { minHeight: number; startsWeek: boolean }): ReactNode {
  const maxShiftCount = day.sessions.length > 0 ? MAX_PILL_COUNT - 1 : MAX_PILL_COUNT;
  const hiddenCount = day.shifts.length - maxShiftCount;
  const repeatsBlockLabel =
    startsWeek || hiddenCount > 0 || day.shifts.filter(({ block }) => block).length > 1;
  return (
    <DayFrame day={day} onSelect={onSelect} style={{ minHeight }}>
      {selectVisibleShifts(day.shifts, maxShiftCount).map(shift => (
        <MonthPill key={shift.id} shift={shift} repeatsBlockLabel={repeatsBlockLabel} />
      ))}
      {day.sessions.map(session => (
        <SessionPill key={session.id} session={session} />
      ))}
      {hiddenCount > 0 && <HiddenShiftCount count={hiddenCount} />}
    </DayFrame>
  );
}, arePropsDeepEqual);

const styles = StyleSheet.create({
  joinsPrevious: {
    marginLeft: -CELL_PADDING - 1,
    paddingLeft: 2 * CELL_PADDING + 1,
    borderLeftWidth: 0,
    borderTopLeftRadius: 0,
    borderBottomLeftRadius: 0,
  },
  joinsNext: {
    marginRight: -CELL_PADDING,
    paddingRight: 2 * CELL_PADDING,
    borderRightWidth: 0,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
  hiddenCount: { paddingHorizontal: 6, pointerEvents: 'none' },
});
