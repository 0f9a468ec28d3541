import { formatRange, formatWeeklyRanges } from '../../utils/availabilityFormat';
import type { AvailabilityEntry } from '../../utils/availabilityRanges';
import {
  countDaysBetween,
  isMultiDay,
  parseWallClock,
  type CalendarDate,
} from '../../utils/calendarDate';
import { isSameRange, moveRange } from '../../utils/localRange';

/** Weekly entries that differ by weekday only, earliest first. The user edits them as one repeat. */
export type WeeklyGroup = [AvailabilityEntry, ...AvailabilityEntry[]];

/** 0 is Monday, so that a weekend reads "Saturday and Sunday". */
export function getWeekdayIndex(dateOrDateTime: string): number {
  return (parseWallClock(dateOrDateTime).day() + 6) % 7;
}

function belongsToGroup(entry: AvailabilityEntry, [first]: WeeklyGroup): boolean {
  const dayCount = countDaysBetween(first.start, entry.start);
  return (
    dayCount < 7 &&
    !isMultiDay(entry.start, entry.end) &&
    entry.available === first.available &&
    (entry.repeatUntil ?? null) === (first.repeatUntil ?? null) &&
    isSameRange(entry, moveRange(first, dayCount))
  );
}

/** The repeats that have not ended. `entries` must be sorted by start. */
export function listWeeklyGroups(entries: AvailabilityEntry[], today: CalendarDate): WeeklyGroup[] {
  const groups: WeeklyGroup[] = [];
  for (const entry of entries) {
    if (!entry.weeklyRepeat || (entry.repeatUntil ?? today) < today) continue;
    const group = groups.find(candidate => belongsToGroup(entry, candidate));
    if (group) group.push(entry);
    else groups.push([entry]);
  }
  return groups;
}

export function formatWeeklyGroup(group: WeeklyGroup): string {
  const [first] = group;
  if (isMultiDay(first.start, first.end)) return formatRange(first);
  const entries: WeeklyGroup = [...group];
  return formatWeeklyRanges(
    entries.sort((a, b) => getWeekdayIndex(a.start) - getWeekdayIndex(b.start)),
  );
}
