import { useEffect, useMemo } from 'react';
import { getUsableData, type QueryState } from '../../components/QueryView';
import { useAvailabilityOverlay } from '../../hooks/availability';
import { buildShiftsQuery, useShifts } from '../../hooks/shifts';
import { useTrainingSessions } from '../../hooks/trainingSessions';
import { useMembership } from '../../hooks/useMembership';
import { useStationFilter } from '../../hooks/useStationFilter';
import { queryClient } from '../../services/queryClient';
import type { ShiftSummary } from '../../services/shifts';
import { addMonths, countDaysBetween, getMonthRange, listDates } from '../../utils/calendarDate';
import { getMonthGridPeriod, isInPeriod } from '../../utils/calendarPeriod';
import { countVacancies } from '../shifts/shiftAppearance';
import { isPeriodEmpty, type CalendarDay } from './calendarDay';
import type { ShiftFilter } from './calendarParams';
import { getShiftScope } from './calendarQueries';
import type { CalendarState } from './useCalendarState';

export interface CalendarDays {
  query: QueryState<ShiftSummary[]>;
  days: CalendarDay[];
  /** The period has loaded, and has no shift or session. */
  isEmpty: boolean;
}

function matchesFilter(shift: ShiftSummary, filter: ShiftFilter | undefined): boolean {
  if (filter === 'mine') return shift.isMine;
  if (filter === 'understaffed') return countVacancies(shift) > 0;
  if (filter === 'cancelled') return shift.status === 'cancelled';
  return shift.status !== 'cancelled';
}

/** Both views read the selected date's month, so switching between them needs no request. */
export function useCalendarDays({
  view,
  today,
  selectedDate,
  period,
  filter,
}: CalendarState): CalendarDays {
  const { member, department } = useMembership();
  const { weekStartDay } = department;
  const stationFilter = useStationFilter();
  const { memberId, stationId } = getShiftScope(filter, {
    memberId: member.id,
    stationId: stationFilter.stationId,
  });
  const monthStart = getMonthRange(selectedDate).from;
  const grid = getMonthGridPeriod(monthStart, weekStartDay);

  const query = useShifts({ ...grid, stationId, memberId });
  const { data: sessions = [] } = useTrainingSessions({
    ...grid,
    stationId: stationFilter.stationId,
  });
  const getAvailability = useAvailabilityOverlay(grid.from, grid.to);

  useEffect(() => {
    if (!query.isSuccess) return;
    for (const monthCount of [1, -1]) {
      const adjacentGrid = getMonthGridPeriod(addMonths(monthStart, monthCount), weekStartDay);
      void queryClient.prefetchQuery(buildShiftsQuery({ ...adjacentGrid, stationId, memberId }));
    }
  }, [query.isSuccess, monthStart, weekStartDay, stationId, memberId]);

  const loadedShifts = getUsableData(query);
  const shifts = (loadedShifts ?? []).filter(shift => matchesFilter(shift, filter));
  const { from, to } = view === 'month' ? grid : period;
  const emptyDays = useMemo(
    () =>
      listDates(from, countDaysBetween(from, to) + 1).map(date => ({
        date,
        availability: date < today ? undefined : getAvailability(date),
      })),
    [from, to, today, getAvailability],
  );
  const days = emptyDays.map(({ date, availability }) => ({
    date,
    isToday: date === today,
    isSelected: date === selectedDate,
    isInPeriod: isInPeriod(date, period),
    shifts: shifts.filter(({ start }) => start.startsWith(date)),
    sessions: filter ? [] : sessions.filter(({ start }) => start.startsWith(date)),
    availability,
  }));
  return { query, days, isEmpty: loadedShifts !== undefined && isPeriodEmpty(days) };
}
