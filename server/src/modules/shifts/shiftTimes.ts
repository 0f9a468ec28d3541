import { ApiError } from '../../http/errors.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { HOUR_MS, type TimeRange } from '../../time/duration.ts';
import {
  addWallClockMinutes,
  getWallClockMinutes,
  resolveInstant,
  toLocalDateTime,
} from '../../time/zonedTime.ts';
import type { ShiftChanges } from './schemas.ts';

const MAX_WALL_CLOCK_MINUTES = 24 * 60;

/** 24 wall-clock hours last 25 hours when the clocks go back. */
export const MAX_ELAPSED_SHIFT_MS = 25 * HOUR_MS;

function requireValidRange(range: TimeRange, timeZone: string): TimeRange {
  const elapsedMs = range.end.getTime() - range.start.getTime();
  if (elapsedMs <= 0) throw new ApiError(400, 'shift_ends_before_start', 'end must be after start');
  if (
    elapsedMs > MAX_ELAPSED_SHIFT_MS ||
    getWallClockMinutes(range, timeZone) > MAX_WALL_CLOCK_MINUTES
  ) {
    throw new ApiError(
      400,
      'shift_too_long',
      'end must be at most 24 wall-clock hours after start',
    );
  }
  return range;
}

export function resolveShiftRange(
  { start, end }: { start: string; end: string },
  timeZone: string,
): TimeRange {
  return requireValidRange(
    { start: resolveInstant(start, timeZone), end: resolveInstant(end, timeZone) },
    timeZone,
  );
}

function moveRangeToDate(range: TimeRange, date: CalendarDate, timeZone: string): TimeRange {
  const start = `${date}${toLocalDateTime(range.start, timeZone).slice(10)}`;
  const end = addWallClockMinutes(start, getWallClockMinutes(range, timeZone));
  return resolveShiftRange({ start, end }, timeZone);
}

export function resolveChangedRange(
  current: TimeRange,
  { date, start, end }: ShiftChanges,
  timeZone: string,
): TimeRange {
  const base = date ? moveRangeToDate(current, date, timeZone) : current;
  return requireValidRange(
    {
      start: start ? resolveInstant(start, timeZone) : base.start,
      end: end ? resolveInstant(end, timeZone) : base.end,
    },
    timeZone,
  );
}
