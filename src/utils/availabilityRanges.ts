import type { Member } from '../services/members';
import type { CalendarDate } from './calendarDate';
import {
  getDaysRange,
  getDurationMinutes,
  isSameRange,
  MINUTES_PER_DAY,
  rangesOverlap,
  type LocalRange,
} from './localRange';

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

/** The server treats these as one entry, whatever their ids. */
export function isSameEntry(first: AvailabilityDraft, second: AvailabilityDraft): boolean {
  return first.weeklyRepeat === second.weeklyRepeat && isSameRange(first, second);
}

/** How resolved `ranges` cover `target`. A full-time member is available unless one says otherwise. */
export function getCoverage(
  target: LocalRange,
  ranges: AvailabilityRange[],
  employment: Member['employment'],
): Coverage {
  const isFullTime = employment === 'full_time';
  const decidingRanges = isFullTime ? ranges.filter(({ available }) => !available) : ranges;
  const range = decidingRanges.find(candidate => rangesOverlap(candidate, target));
  if (!range) return isFullTime ? 'available' : 'unset';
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
