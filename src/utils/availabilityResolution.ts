// Repeats the server's rules for the member's own entries, so that an offline edit shows at once.
// e2e/availability.spec.ts checks that both give the same ranges.
import type { AvailabilityEntry, AvailabilityRange } from './availabilityRanges';
import { countDaysBetween, toCalendarDate } from './calendarDate';
import { moveRange, rangesOverlap, type LocalRange } from './localRange';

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
export function resolveEntries(
  entries: AvailabilityEntry[],
  period: LocalRange,
): AvailabilityRange[] {
  const occurrences = listOccurrences(entries, period);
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
