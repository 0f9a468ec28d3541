import { addDays, addMonths, getMonthRange, getWeekStart, type CalendarDate } from './calendarDate';

export const CALENDAR_VIEWS = ['month', 'week'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** Both dates are included. */
export interface CalendarPeriod {
  from: CalendarDate;
  to: CalendarDate;
}

export function isInPeriod(date: CalendarDate, { from, to }: CalendarPeriod): boolean {
  return date >= from && date <= to;
}

export function getPeriod(
  view: CalendarView,
  date: CalendarDate,
  weekStartDay: number,
): CalendarPeriod {
  if (view === 'month') return getMonthRange(date);
  const from = getWeekStart(date, weekStartDay);
  return { from, to: addDays(from, 6) };
}

export function addPeriods(view: CalendarView, date: CalendarDate, count: number): CalendarDate {
  return view === 'month' ? addMonths(date, count) : addDays(date, 7 * count);
}

/** The month of `date`, extended to whole weeks. It therefore contains the week of `date` too. */
export function getMonthGridPeriod(date: CalendarDate, weekStartDay: number): CalendarPeriod {
  const { from, to } = getMonthRange(date);
  return { from: getWeekStart(from, weekStartDay), to: getPeriod('week', to, weekStartDay).to };
}
