import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { TONE_COLORS } from '../../../constants/colors';
import type { ShiftSummary } from '../../../services/shifts';
import type { TrainingSession } from '../../../services/trainingSessions';
import { formatTimeRange } from '../../../utils/dateFormat';
import { abbreviateFirstName } from '../../../utils/text';
import { countVacancies, getVacancyTone } from '../../shifts/shiftAppearance';
import { useSlotNameLookup } from '../../shifts/useSlotNameLookup';
import {
  arePropsDeepEqual,
  getAvailabilityColor,
  MAX_LISTED_SHIFT_COUNT,
  type DayCellProps,
} from '../calendarDay';
import { useCalendarLayout } from '../useCalendarLayout';
import { DayFrame } from './DayFrame';
import { OverflowHint } from './OverflowHint';
import { SessionPill } from './SessionPill';
import { ShiftPill } from './ShiftPill';

function Vacancies({ shift }: { shift: ShiftSummary }): ReactNode {
  const { t } = useTranslation();
  const getSlotName = useSlotNameLookup();
  const { isExtraWide } = useCalendarLayout();
  const count = countVacancies(shift);
  const slotNames = shift.missingSkills.map(({ skill }) => getSlotName(skill)).join(', ');
  return (
    <Text variant="label" color={TONE_COLORS[getVacancyTone(count)].foreground}>
      {isExtraWide
        ? t('shifts.missingSkill', { skill: slotNames })
        : t('shifts.vacancyCount', { count })}
    </Text>
  );
}

function Roster({ shift }: { shift: ShiftSummary }): ReactNode {
  const { isExtraWide } = useCalendarLayout();
  const variant = isExtraWide ? 'secondary' : 'caption';
  const { start, end } = shift.block ?? shift;
  return (
    <View style={styles.details}>
      <Text variant={isExtraWide ? 'secondaryStrong' : 'label'}>{formatTimeRange(start, end)}</Text>
      {shift.teamName ? <Text variant={variant}>{shift.teamName}</Text> : null}
      {shift.crew.map(({ memberId, displayName }) => (
        <Text key={memberId} variant={variant} color="onSurface">
          {isExtraWide ? displayName : abbreviateFirstName(displayName)}
        </Text>
      ))}
      {countVacancies(shift) > 0 && <Vacancies shift={shift} />}
    </View>
  );
}

function SessionDetails({ session }: { session: TrainingSession }): ReactNode {
  const { isExtraWide } = useCalendarLayout();
  const { start, end, courseName } = session;
  return (
    <View style={styles.details}>
      <Text variant={isExtraWide ? 'secondaryStrong' : 'label'}>{formatTimeRange(start, end)}</Text>
      <Text variant="caption" color="onSurface" numberOfLines={isExtraWide ? undefined : 1}>
        {courseName}
      </Text>
    </View>
  );
}

export const DayColumn = memo(function DayColumn({ day, onSelect }: DayCellProps): ReactNode {
  return (
    <DayFrame day={day} onSelect={onSelect} style={styles.column}>
      {day.shifts.slice(0, MAX_LISTED_SHIFT_COUNT).map(shift => (
        <ShiftPill key={shift.id} shift={shift}>
          <Roster shift={shift} />
        </ShiftPill>
      ))}
      {day.sessions.map(session => (
        <SessionPill key={session.id} session={session}>
          <SessionDetails session={session} />
        </SessionPill>
      ))}
      {day.availability && (
        <Text variant="caption" color={getAvailabilityColor(day)} style={styles.availability}>
          {day.availability.label}
        </Text>
      )}
      <OverflowHint day={day} />
    </DayFrame>
  );
}, arePropsDeepEqual);

const styles = StyleSheet.create({
  column: { gap: 6 },
  details: { width: '100%', gap: 3, paddingBottom: 6 },
  availability: { paddingHorizontal: 5 },
});
