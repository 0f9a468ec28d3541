import { addDays, countDaysBetween } from '../../time/calendarDate.ts';
import type { TimeRange } from '../../time/duration.ts';
import { clipRange, mergeRanges, rangesOverlap, subtractRanges } from '../../time/timeRanges.ts';
import {
  resolveInstant,
  toCalendarDate,
  toLocalDateTime,
  type LocalDateTime,
} from '../../time/zonedTime.ts';
import type { Availability } from './schemas.ts';

type Entry = Pick<Availability, 'start' | 'end' | 'available' | 'weeklyRepeat' | 'repeatUntil'>;

/** Sorted, merged and disjoint. Time that is in neither list has no entry. */
export interface ResolvedAvailability {
  available: TimeRange[];
  unavailable: TimeRange[];
}

function addWeeks(dateTime: LocalDateTime, weekCount: number): LocalDateTime {
  return addDays(dateTime.slice(0, 10), weekCount * 7) + dateTime.slice(10);
}

/** Repeats `entry` at the same wall-clock times, in each week that may overlap `period`. */
function listWeeklyOccurrences(entry: Entry, period: TimeRange, timeZone: string): TimeRange[] {
  const start = toLocalDateTime(entry.start, timeZone);
  const end = toLocalDateTime(entry.end, timeZone);
  const firstDate = toCalendarDate(period.start, timeZone);
  const periodEndDate = toCalendarDate(period.end, timeZone);
  const lastDate =
    entry.repeatUntil && entry.repeatUntil < periodEndDate ? entry.repeatUntil : periodEndDate;
  const firstWeek = Math.max(0, Math.ceil(countDaysBetween(end.slice(0, 10), firstDate) / 7));
  const lastWeek = Math.floor(countDaysBetween(start.slice(0, 10), lastDate) / 7);

  const occurrences: TimeRange[] = [];
  for (let week = firstWeek; week <= lastWeek; week += 1) {
    occurrences.push({
      start: resolveInstant(addWeeks(start, week), timeZone),
      end: resolveInstant(addWeeks(end, week), timeZone),
    });
  }
  // A start in the hour that a clock change skips moves forward, possibly past the end.
  return occurrences.filter(occurrence => occurrence.start < occurrence.end);
}

/** Among entries of equal precedence, unavailable wins. */
function resolveLayer(entries: Entry[], period: TimeRange, timeZone: string): ResolvedAvailability {
  const listRanges = (available: boolean): TimeRange[] =>
    entries
      .filter(entry => entry.available === available)
      .flatMap(entry =>
        entry.weeklyRepeat ? listWeeklyOccurrences(entry, period, timeZone) : [entry],
      )
      .filter(range => rangesOverlap(range, period))
      .map(range => clipRange(range, period));
  const unavailable = listRanges(false);
  return { available: subtractRanges(listRanges(true), unavailable), unavailable };
}

/** One member's availability inside `period`. A one-off entry overrides a weekly one. */
export function resolveEntries(
  entries: Entry[],
  period: TimeRange,
  timeZone: string,
): ResolvedAvailability {
  const oneOffEntries = entries.filter(entry => !entry.weeklyRepeat);
  const weeklyEntries = entries.filter(entry => entry.weeklyRepeat);
  const oneOff = resolveLayer(oneOffEntries, period, timeZone);
  const weekly = resolveLayer(weeklyEntries, period, timeZone);
  return {
    available: mergeRanges([
      ...oneOff.available,
      ...subtractRanges(weekly.available, oneOff.unavailable),
    ]),
    unavailable: mergeRanges([
      ...oneOff.unavailable,
      ...subtractRanges(weekly.unavailable, oneOff.available),
    ]),
  };
}
