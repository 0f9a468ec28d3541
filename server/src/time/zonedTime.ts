// Zone rules come from moment-timezone because those of Node and PostgreSQL are outdated for
// several Canadian zones. Never use Intl or AT TIME ZONE for these conversions.
import moment from 'moment-timezone';
import { memoizeFunction } from '../memoize.ts';
import { addDays, type CalendarDate } from './calendarDate.ts';
import { DAY_MS, MINUTE_MS, type TimeRange } from './duration.ts';

/** Wall-clock time without an offset, as `YYYY-MM-DDTHH:mm` with optional seconds. */
export type LocalDateTime = string;

export interface OffsetTransition {
  start: Date;
  offsetMinutes: number;
}

const OFFSET_SUFFIX = /(Z|[+-]\d\d:\d\d)$/;

const getZone = memoizeFunction((timeZone): moment.MomentZone => {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`Unknown timeZone "${timeZone}"`);
  return zone;
});

/** Minutes ahead of UTC: negative everywhere in Canada. */
function getOffsetMinutes(instant: Date, timeZone: string): number {
  return -getZone(timeZone).utcOffset(instant.getTime());
}

/** The wall-clock time as milliseconds since 1970-01-01T00:00, in which every day lasts `DAY_MS`. */
export function toWallClockMs(instant: Date, timeZone: string): number {
  return instant.getTime() + getOffsetMinutes(instant, timeZone) * MINUTE_MS;
}

/** A skipped time moves forward, and a repeated time means its first occurrence. */
export function resolveWallClockMs(wallClockMs: number, timeZone: string): Date {
  const zone = getZone(timeZone);
  const previousOffset = zone.utcOffset(wallClockMs - DAY_MS);
  const isNearClockChange = previousOffset !== zone.utcOffset(wallClockMs + DAY_MS);
  // utcOffset is a binary search, whereas parse scans the zone's whole history.
  const offset = isNearClockChange ? zone.parse(wallClockMs) : previousOffset;
  return new Date(wallClockMs + offset * MINUTE_MS);
}

export function toLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  return new Date(toWallClockMs(instant, timeZone)).toISOString().slice(0, 19);
}

export function toCalendarDate(instant: Date, timeZone: string): CalendarDate {
  return toLocalDateTime(instant, timeZone).slice(0, 10);
}

function formatOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.floor(Math.abs(offsetMinutes) % 60)).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Formats as `2027-01-15T18:00:00-05:00`, with milliseconds only when they are not zero. */
export function formatInstant(instant: Date, timeZone: string): string {
  const offsetMinutes = getOffsetMinutes(instant, timeZone);
  const wallClock = new Date(instant.getTime() + offsetMinutes * MINUTE_MS).toISOString();
  const dateTime = wallClock.slice(0, instant.getUTCMilliseconds() === 0 ? 19 : 23);
  return dateTime + formatOffset(offsetMinutes);
}

/** Reads an ISO date-time. Without an offset it is wall-clock time in `timeZone`. */
export function resolveInstant(dateTime: string, timeZone: string): Date {
  if (OFFSET_SUFFIX.test(dateTime)) return new Date(dateTime);
  return resolveWallClockMs(Date.parse(`${dateTime}Z`), timeZone);
}

export function addWallClockMinutes(dateTime: LocalDateTime, minutes: number): LocalDateTime {
  return new Date(Date.parse(`${dateTime}Z`) + minutes * MINUTE_MS).toISOString().slice(0, 19);
}

/** Differs from elapsed time by an hour across a clock change. */
export function getWallClockMinutes({ start, end }: TimeRange, timeZone: string): number {
  const offsetChange = getOffsetMinutes(end, timeZone) - getOffsetMinutes(start, timeZone);
  return (end.getTime() - start.getTime()) / MINUTE_MS + offsetChange;
}

/** The instants covered by the local dates `from` to `to`, both included. */
export function resolveDateRange(
  from: CalendarDate,
  to: CalendarDate,
  timeZone: string,
): TimeRange {
  return {
    start: resolveInstant(`${from}T00:00`, timeZone),
    end: resolveInstant(`${addDays(to, 1)}T00:00`, timeZone),
  };
}

/** The offset in force at the start of `range`, then each change inside it. */
export function listOffsetTransitions(range: TimeRange, timeZone: string): OffsetTransition[] {
  const changes = getZone(timeZone)
    .untils.filter(until => until > range.start.getTime() && until < range.end.getTime())
    .map(until => new Date(until));
  return [range.start, ...changes].map(start => ({
    start,
    offsetMinutes: getOffsetMinutes(start, timeZone),
  }));
}
