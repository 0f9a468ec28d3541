import { addDays, parseWallClock, toCalendarDate, type CalendarDate } from './calendarDate';

/** Half-open, in department time, as `YYYY-MM-DDTHH:mm`. These strings sort chronologically. */
export interface LocalRange {
  start: string;
  end: string;
}

export const MINUTES_PER_DAY = 24 * 60;

export function toLocalRange({ start, end }: { start: string; end: string }): LocalRange {
  return { start: start.slice(0, 16), end: end.slice(0, 16) };
}

export function getDaysRange(from: CalendarDate, dayCount: number): LocalRange {
  return { start: `${from}T00:00`, end: `${addDays(from, dayCount)}T00:00` };
}

/** Without `endDate`, it ends on the next day unless `endTime` is after `startTime`. */
export function buildRange(
  date: CalendarDate,
  times: { startTime: string; endTime: string; endDate?: CalendarDate | null },
): LocalRange {
  const { startTime, endTime } = times;
  const endDate = times.endDate || (endTime > startTime ? date : addDays(date, 1));
  return { start: `${date}T${startTime}`, end: `${endDate}T${endTime}` };
}

export function getDurationMinutes({ start, end }: LocalRange): number {
  return parseWallClock(end).diff(parseWallClock(start), 'minute');
}

export function moveRange({ start, end }: LocalRange, dayCount: number): LocalRange {
  const moveDateTime = (dateTime: string): string =>
    addDays(toCalendarDate(dateTime), dayCount) + dateTime.slice(10);
  return { start: moveDateTime(start), end: moveDateTime(end) };
}

export function rangesOverlap(first: LocalRange, second: LocalRange): boolean {
  return first.start < second.end && second.start < first.end;
}

export function isSameRange(first: LocalRange, second: LocalRange): boolean {
  return first.start === second.start && first.end === second.end;
}

/** `start` may have an offset. `now` is in department time. */
export function hasStarted({ start }: { start: string }, now: string): boolean {
  return start.slice(0, 16) <= now;
}

/** `end` may have an offset. `now` is in department time. */
export function hasEnded({ end }: { end: string }, now: string): boolean {
  return end.slice(0, 16) <= now;
}
