import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { TONE_COLORS } from '../../../constants/colors';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { ShiftSummary } from '../../../services/shifts';
import type { CalendarDate } from '../../../utils/calendarDate';
import { formatTimeRange } from '../../../utils/dateFormat';
import { countVacancies, getVacancyTone } from '../../shifts/shiftAppearance';
import { useSlotNameLookup } from '../../shifts/useSlotNameLookup';
import {
  arePropsDeepEqual,
  MAX_LISTED_SHIFT_COUNT,
  type CalendarDay,
  type DayCellProps,
} from '../calendarDay';
import { DraggableShift } from '../gestures/DraggableShift';
import { DayFrame } from './DayFrame';
import { OverflowHint } from './OverflowHint';
import { SessionPill, ShiftPill } from './Pills';
import { WeekdayHeader } from './WeekdayHeader';

function Roster({ shift }: { shift: ShiftSummary }): ReactNode {
  const { t } = useTranslation();
  const getSlotName = useSlotNameLookup();
  const isExpanded = useLayoutSize() === 'expanded';
  const variant = isExpanded ? 'secondary' : 'caption';
  const { start, end } = shift.block ?? shift;
  const vacancyCount = countVacancies(shift);
  const missingSkills = shift.missingSkills.map(({ skill }) => getSlotName(skill)).join(', ');
  return (
    <View style={styles.roster}>
      <Text variant={isExpanded ? 'bodyStrong' : 'label'}>{formatTimeRange(start, end)}</Text>
      {shift.teamName ? <Text variant={variant}>{shift.teamName}</Text> : null}
      {shift.crew.map(({ memberId, displayName }) => (
        <Text key={memberId} variant={variant} color="onSurface">
          {displayName}
        </Text>
      ))}
      {vacancyCount > 0 && (
        <Text variant={variant} color={TONE_COLORS[getVacancyTone(vacancyCount)].foreground}>
          {isExpanded
            ? t('shifts.missingSkill', { skill: missingSkills })
            : t('shifts.vacancyCount', { count: vacancyCount })}
        </Text>
      )}
    </View>
  );
}

const DayColumn = memo(function DayColumn({ day, onSelect }: DayCellProps): ReactNode {
  return (
    <DayFrame day={day} onSelect={onSelect} style={styles.column}>
      {day.shifts.slice(0, MAX_LISTED_SHIFT_COUNT).map(shift => (
        <DraggableShift key={shift.id} shift={shift}>
          {onPress => (
            <ShiftPill shift={shift} onPress={onPress}>
              <Roster shift={shift} />
            </ShiftPill>
          )}
        </DraggableShift>
      ))}
      {day.sessions.map(session => (
        <SessionPill key={session.id} session={session} />
      ))}
      {day.availability?.isAvailable && (
        <Text variant="caption" color="success" style={styles.availability}>
          {day.availability.label}
        </Text>
      )}
      <OverflowHint day={day} />
    </DayFrame>
  );
}, arePropsDeepEqual);

export function WeekColumns({
  days,
  onSelect,
}: {
  days: CalendarDay[];
  onSelect(date: CalendarDate): void;
}): ReactNode {
  return (
    <Card style={styles.card}>
      <WeekdayHeader days={days} />
      <View style={styles.columns}>
        {days.map(day => (
          <DayColumn key={day.date} day={day} onSelect={onSelect} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, gap: 6, minHeight: 560 },
  roster: { gap: 5, minHeight: 168, paddingHorizontal: 2, paddingBottom: 8 },
  availability: { paddingHorizontal: 6 },
});
