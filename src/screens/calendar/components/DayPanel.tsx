import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/common/Section';
import { QueryView } from '../../../components/QueryView';
import { useShift } from '../../../hooks/shifts';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import type { Shift, ShiftSummary } from '../../../services/shifts';
import { formatTimeRange } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { ShiftRequestButtons } from '../../replacements/components/ShiftRequestButtons';
import { useRequestTargets } from '../../replacements/useRequestTargets';
import { CandidateSection } from '../../shifts/components/CandidateSection';
import { CrewList } from '../../shifts/components/CrewList';
import { countVacancies } from '../../shifts/shiftAppearance';
import type { CalendarDay } from '../calendarDay';
import { DaySection } from './DaySection';

function StaffingActions({ shift }: { shift: Shift }): ReactNode {
  const requestTargets = useRequestTargets(shift);
  return (
    <>
      <ShiftRequestButtons isSecondary targets={requestTargets} />
      <CandidateSection shift={shift} />
    </>
  );
}

function CrewPreview({ shift: { id, teamName, start, end } }: { shift: ShiftSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shiftQuery = useShift(id);
  return (
    <>
      <Section
        title={joinDetails(teamName ?? t('shifts.crew.title'), formatTimeRange(start, end))}
        action={{
          label: t('shifts.calendar.details'),
          onPress: () => navigation.navigate('Shift', { shiftId: id }),
        }}
      >
        <QueryView query={shiftQuery}>{shift => <CrewList shift={shift} />}</QueryView>
      </Section>
      {shiftQuery.data && <StaffingActions shift={shiftQuery.data} />}
    </>
  );
}

/** The day's shifts, and the crew of the selected one, or else of the one that needs attention. */
export function DayPanel({ day }: { day: CalendarDay }): ReactNode {
  const selectedId = useRouteParams<'Calendar'>()?.shiftId;
  const { shifts } = day;
  const shift =
    shifts.find(({ id }) => id === selectedId) ??
    shifts.find(({ isMine }) => isMine) ??
    shifts.find(other => countVacancies(other) > 0) ??
    shifts[0];
  return (
    <>
      <DaySection day={day} />
      {shift && <CrewPreview key={shift.id} shift={shift} />}
    </>
  );
}
