import moment from 'moment-timezone';
import { DAY_MS } from './duration.ts';

/** A date without a time or zone, as `YYYY-MM-DD`. These strings sort chronologically. */
export type CalendarDate = string;

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Clamps to the end of a shorter month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return moment.utc(date).add(monthCount, 'months').format('YYYY-MM-DD');
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function getWeekStart(date: CalendarDate, weekStartDay: number): CalendarDate {
  return addDays(date, -((getWeekday(date) - weekStartDay + 7) % 7));
}

/** True when `from` and `to`, both included, span 1 to `maxDayCount` days. */
export function isDateRangeWithin(
  from: CalendarDate,
  to: CalendarDate,
  maxDayCount: number,
): boolean {
  return from <= to && countDaysBetween(from, to) < maxDayCount;
}
