import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** `YYYY-MM-DD`. These strings sort chronologically. */
export type CalendarDate = string;

/**
 * Reads a date or an API date-time as it is written. The API writes department time, so dropping
 * the offset and computing in UTC keeps the device's zone out of every result.
 */
export function parseWallClock(dateOrDateTime: string): Dayjs {
  return dayjs.utc(dateOrDateTime.slice(0, 19));
}

export function toCalendarDate(dateTime: string): CalendarDate {
  return dateTime.slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseWallClock(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return parseWallClock(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return parseWallClock(to).diff(parseWallClock(from), 'day');
}

export function getWeekStart(date: CalendarDate, weekStartDay: number): CalendarDate {
  return addDays(date, -((parseWallClock(date).day() - weekStartDay + 7) % 7));
}

export function getMonthRange(date: CalendarDate): { from: CalendarDate; to: CalendarDate } {
  const from = `${date.slice(0, 7)}-01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

export function listDates(from: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(from, index));
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && addDays(text, 0) === text;
}

/** True beyond 24 wall-clock hours, which only an on-call block lasts. */
export function isMultiDay(start: string, end: string): boolean {
  return parseWallClock(end).diff(parseWallClock(start), 'day', true) > 1;
}
