import { lazy, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/common/Section';
import { LazyBoundary } from '../../../components/LazyBoundary';
import { QueryView } from '../../../components/QueryView';
import { ListSkeleton } from '../../../components/skeletons/ListSkeleton';
import { useShift } from '../../../hooks/shifts';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import type { ShiftSummary } from '../../../services/shifts';
import { formatTimeRange } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { countVacancies } from '../../shifts/shiftAppearance';
import type { CalendarDay } from '../calendarDay';
import { useStationLabel } from '../useStationLabel';
import { DaySection } from './DaySection';

const CrewPreview = lazy(() => import('./CrewPreview'));

function CrewSection({
  shift: { id, stationId, teamName, start, end },
}: {
  shift: ShiftSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stationLabel = useStationLabel(stationId);
  const shiftQuery = useShift(id);
  return (
    <Section
      title={joinDetails(
        stationLabel ?? teamName ?? t('shifts.crew.title'),
        formatTimeRange(start, end),
      )}
      action={{
        label: t('shifts.calendar.details'),
        onPress: () => navigation.navigate('Shift', { shiftId: id }),
      }}
    >
      <QueryView query={shiftQuery}>
        {shift => (
          <LazyBoundary name="CrewPreview" fallback={<ListSkeleton />}>
            <CrewPreview shift={shift} />
          </LazyBoundary>
        )}
      </QueryView>
    </Section>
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
      {shift && <CrewSection key={shift.id} shift={shift} />}
    </>
  );
}
