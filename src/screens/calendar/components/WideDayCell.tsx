import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import type { ShiftSummary } from '../../../services/shifts';
import { getShiftTone } from '../../shifts/shiftAppearance';
import type { DayCellProps } from '../calendarDay';
import { DraggableShift } from '../gestures/DraggableShift';
import { DayFrame } from './DayFrame';
import { SessionPill, ShiftPill } from './Pills';

const MAX_PILL_COUNT = 3;

/** When some must be hidden, the member's own shifts and those with a vacancy stay. */
function selectVisibleShifts(shifts: ShiftSummary[]): ShiftSummary[] {
  const visibleShifts = [
    ...shifts.filter(shift => getShiftTone(shift) !== 'neutral'),
    ...shifts.filter(shift => getShiftTone(shift) === 'neutral'),
  ].slice(0, MAX_PILL_COUNT);
  return shifts.filter(shift => visibleShifts.includes(shift));
}

const DraggablePill = memo(function DraggablePill({ shift }: { shift: ShiftSummary }): ReactNode {
  return (
    <DraggableShift shift={shift}>
      {onPress => <ShiftPill shift={shift} onPress={onPress} />}
    </DraggableShift>
  );
});

export function WideDayCell({
  day,
  onSelect,
  minHeight,
}: DayCellProps & { minHeight: number }): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = day.shifts.length - MAX_PILL_COUNT;
  return (
    <DayFrame day={day} onSelect={onSelect} style={{ minHeight }}>
      {selectVisibleShifts(day.shifts).map(shift => (
        <DraggablePill key={shift.id} shift={shift} />
      ))}
      {day.sessions.map(session => (
        <SessionPill key={session.id} session={session} />
      ))}
      {hiddenCount > 0 && (
        <View style={styles.overflow}>
          <Text variant="caption">{t('shifts.calendar.hiddenCount', { count: hiddenCount })}</Text>
        </View>
      )}
    </DayFrame>
  );
}

const styles = StyleSheet.create({
  overflow: { paddingHorizontal: 6, pointerEvents: 'none' },
});
