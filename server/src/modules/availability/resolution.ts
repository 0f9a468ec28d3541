import { DAY_MS, type TimeRange } from '../../time/duration.ts';
import { clipRange, mergeRanges, rangesOverlap, subtractRanges } from '../../time/timeRanges.ts';
import { resolveWallClockMs, toWallClockMs } from '../../time/zonedTime.ts';
import type { Availability } from './schemas.ts';

type Entry = Pick<Availability, 'start' | 'end' | 'available' | 'weeklyRepeat' | 'repeatUntil'>;

/** Sorted, merged and disjoint. Time that is in neither list has no entry. */
export interface ResolvedAvailability {
  available: TimeRange[];
  unavailable: TimeRange[];
}

const WEEK_MS = 7 * DAY_MS;

/** Repeats `entry` at the same wall-clock times, in each week that may overlap `period`. */
function listWeeklyOccurrences(entry: Entry, period: TimeRange, timeZone: string): TimeRange[] {
  const startMs = toWallClockMs(entry.start, timeZone);
  const endMs = toWallClockMs(entry.end, timeZone);
  // A margin of one day covers any offset between an instant and its wall-clock time.
  const minEndMs = period.start.getTime() - DAY_MS;
  const repeatUntilMs = entry.repeatUntil ? Date.parse(entry.repeatUntil) : Infinity;
  const startLimitMs = Math.min(period.end.getTime(), repeatUntilMs) + DAY_MS;
  const firstWeek = Math.max(0, Math.ceil((minEndMs - endMs) / WEEK_MS));

  const occurrences: TimeRange[] = [];
  for (let week = firstWeek; startMs + week * WEEK_MS < startLimitMs; week += 1) {
    occurrences.push({
      start: resolveWallClockMs(startMs + week * WEEK_MS, timeZone),
      end: resolveWallClockMs(endMs + week * WEEK_MS, timeZone),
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
