import { useCallback } from 'react';
import { useToday } from '../../hooks/useDepartmentTime';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { isCalendarDate, type CalendarDate } from '../../utils/calendarDate';
import {
  addPeriods,
  getPeriod,
  isInPeriod,
  type CalendarPeriod,
  type CalendarView,
} from '../../utils/calendarPeriod';

export const SHIFT_FILTERS = ['mine', 'understaffed', 'cancelled'] as const;
export type ShiftFilter = (typeof SHIFT_FILTERS)[number];

export interface CalendarState {
  view: CalendarView;
  today: CalendarDate;
  selectedDate: CalendarDate;
  period: CalendarPeriod;
  filter: ShiftFilter | undefined;
  selectDate(date: CalendarDate): void;
  changePeriod(periodCount: number): void;
  setView(view: CalendarView): void;
  setFilter(filter: ShiftFilter | undefined): void;
}

/** The state lives in the route's parameters. An invalid one is replaced by its default. */
export function useCalendarState(): CalendarState {
  const navigation = useAppNavigation();
  const params = useRouteParams<'Calendar'>();
  const { weekStartDay } = useMembership().department;
  const today = useToday();
  const view = params?.view === 'week' ? 'week' : 'month';
  const selectedDate = params?.date && isCalendarDate(params.date) ? params.date : today;
  const selectDate = useCallback(
    (date: CalendarDate) => navigation.setParams({ date }),
    [navigation],
  );

  function changePeriod(periodCount: number): void {
    const period = getPeriod(view, addPeriods(view, selectedDate, periodCount), weekStartDay);
    selectDate(isInPeriod(today, period) ? today : period.from);
  }

  return {
    view,
    today,
    selectedDate,
    period: getPeriod(view, selectedDate, weekStartDay),
    filter: SHIFT_FILTERS.find(filter => filter === params?.filter),
    selectDate,
    changePeriod,
    setView: newView => navigation.setParams({ view: newView }),
    setFilter: filter => navigation.setParams({ filter }),
  };
}
