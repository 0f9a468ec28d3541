// The server resolves availability for matching. The app repeats the precedence rules, in
// wall-clock time, only to show edits that have not reached the server yet.
import {
  addDays,
  countDaysBetween,
  parseWallClock,
  toCalendarDate,
  type CalendarDate,
} from './calendarDate';

/** Half-open, in department time, as `YYYY-MM-DDTHH:mm`. These strings sort chronologically. */
export interface LocalRange {
  start: string;
  end: string;
}

export interface AvailabilityRange extends LocalRange {
  available: boolean;
}

export interface AvailabilityDraft extends AvailabilityRange {
  /** Omitted for a new entry. */
  id?: string;
  weeklyRepeat: boolean;
  repeatUntil?: CalendarDate | null;
}

export interface AvailabilityEntry extends AvailabilityDraft {
  id: string;
  isPending: boolean;
}

export type Coverage = 'available' | 'unavailable' | 'partial' | 'unset';

export const MINUTES_PER_DAY = 24 * 60;

export function toLocalRange({ start, end }: { start: string; end: string }): LocalRange {
  return { start: start.slice(0, 16), end: end.slice(0, 16) };
}

export function getDaysRange(from: CalendarDate, dayCount: number): LocalRange {
  return { start: `${from}T00:00`, end: `${addDays(from, dayCount)}T00:00` };
}

/** Ends on the next day unless `endTime` is after `startTime`. */
export function buildRange(
  date: CalendarDate,
  { startTime, endTime }: { startTime: string; endTime: string },
): LocalRange {
  const endDate = endTime > startTime ? date : addDays(date, 1);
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

/** The server treats these as one entry, whatever their ids. */
export function isSameEntry(first: AvailabilityDraft, second: AvailabilityDraft): boolean {
  return first.weeklyRepeat === second.weeklyRepeat && isSameRange(first, second);
}

function repeatWeekly(entry: AvailabilityEntry, period: LocalRange): AvailabilityEntry[] {
  const firstWeek = Math.max(0, Math.floor(countDaysBetween(entry.end, period.start) / 7));
  const lastWeek = Math.floor(countDaysBetween(entry.start, period.end) / 7);
  return Array.from({ length: Math.max(0, lastWeek - firstWeek + 1) }, (_, index) => ({
    ...entry,
    ...moveRange(entry, (firstWeek + index) * 7),
  })).filter(({ start }) => !entry.repeatUntil || toCalendarDate(start) <= entry.repeatUntil);
}

/** The entries that overlap `period`, with each weekly one moved to each of its weeks. */
export function listOccurrences(
  entries: AvailabilityEntry[],
  period: LocalRange,
): AvailabilityEntry[] {
  return entries
    .flatMap(entry => (entry.weeklyRepeat ? repeatWeekly(entry, period) : entry))
    .filter(occurrence => rangesOverlap(occurrence, period));
}

/** Sorted and merged. A one-off entry overrides a weekly one; otherwise unavailable wins. */
export function resolveOccurrences(occurrences: AvailabilityDraft[]): AvailabilityRange[] {
  const boundaries = [...new Set(occurrences.flatMap(({ start, end }) => [start, end]))].sort();
  const ranges: AvailabilityRange[] = [];
  for (const [index, start] of boundaries.entries()) {
    const end = boundaries[index + 1];
    const covering = occurrences.filter(range => range.start <= start && start < range.end);
    if (end === undefined || covering.length === 0) continue;

    const oneOffs = covering.filter(occurrence => !occurrence.weeklyRepeat);
    const available = (oneOffs.length > 0 ? oneOffs : covering).every(range => range.available);
    const previous = ranges.at(-1);
    if (previous?.end === start && previous.available === available) previous.end = end;
    else ranges.push({ start, end, available });
  }
  return ranges;
}

/** How resolved `ranges` cover `target`. */
export function getCoverage(target: LocalRange, ranges: AvailabilityRange[]): Coverage {
  const range = ranges.find(candidate => rangesOverlap(candidate, target));
  if (!range) return 'unset';
  if (range.start > target.start || range.end < target.end) return 'partial';
  return range.available ? 'available' : 'unavailable';
}

/** A range of up to a day belongs to the date on which it starts. A longer one is cut at midnight. */
export function listDayRanges(
  ranges: AvailabilityRange[],
  date: CalendarDate,
): AvailabilityRange[] {
  const day = getDaysRange(date, 1);
  return ranges
    .filter(range => rangesOverlap(range, day))
    .flatMap(({ start, end, available }) => {
      if (getDurationMinutes({ start, end }) <= MINUTES_PER_DAY) {
        return start < day.start ? [] : { start, end, available };
      }
      return {
        start: start < day.start ? day.start : start,
        end: end > day.end ? day.end : end,
        available,
      };
    });
}
