import { useCallback } from 'react';
import { useToday } from '../../hooks/useDepartmentTime';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { CalendarDate } from '../../utils/calendarDate';
import {
  addPeriods,
  getPeriod,
  isInPeriod,
  type CalendarPeriod,
  type CalendarView,
} from '../../utils/calendarPeriod';
import { parseCalendarParams, type CalendarParams, type ShiftFilter } from './calendarParams';

export interface CalendarState extends CalendarParams {
  today: CalendarDate;
  period: CalendarPeriod;
  selectDate(date: CalendarDate): void;
  changePeriod(periodCount: number): void;
  setView(view: CalendarView): void;
  setFilter(filter: ShiftFilter | undefined): void;
}

/** The state lives in the route's parameters. */
export function useCalendarState(): CalendarState {
  const navigation = useAppNavigation();
  const params = useRouteParams<'Calendar'>();
  const { weekStartDay } = useMembership().department;
  const today = useToday();
  const { view, selectedDate, filter } = parseCalendarParams(params, today);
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
    filter,
    selectDate,
    changePeriod,
    setView: newView => navigation.setParams({ view: newView }),
    setFilter: newFilter => navigation.setParams({ filter: newFilter }),
  };
}
