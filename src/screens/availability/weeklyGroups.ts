import { formatRange, formatWeeklyRanges } from '../../utils/availabilityFormat';
import {
  getDurationMinutes,
  isSameRange,
  MINUTES_PER_DAY,
  moveRange,
  type AvailabilityEntry,
  type LocalRange,
} from '../../utils/availabilityRanges';
import { countDaysBetween, parseWallClock, type CalendarDate } from '../../utils/calendarDate';

/** Weekly entries that differ by weekday only, earliest first. The user edits them as one repeat. */
export type WeeklyGroup = [AvailabilityEntry, ...AvailabilityEntry[]];

export function spansSeveralDays(range: LocalRange): boolean {
  return getDurationMinutes(range) > MINUTES_PER_DAY;
}

/** 0 is Monday, so that a weekend reads "Saturday and Sunday". */
export function getWeekdayIndex(dateOrDateTime: string): number {
  return (parseWallClock(dateOrDateTime).day() + 6) % 7;
}

function belongsToGroup(entry: AvailabilityEntry, [first]: WeeklyGroup): boolean {
  const dayCount = countDaysBetween(first.start, entry.start);
  return (
    dayCount < 7 &&
    !spansSeveralDays(entry) &&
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
  if (spansSeveralDays(group[0])) return formatRange(group[0]);
  const entries: WeeklyGroup = [...group];
  return formatWeeklyRanges(
    entries.sort((a, b) => getWeekdayIndex(a.start) - getWeekdayIndex(b.start)),
  );
}
