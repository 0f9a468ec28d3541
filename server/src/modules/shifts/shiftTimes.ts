import { ApiError } from '../../http/errors.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { HOUR_MS, type TimeRange } from '../../time/duration.ts';
import { clipRange } from '../../time/timeRanges.ts';
import {
  addWallClockMinutes,
  getWallClockMinutes,
  resolveInstant,
  toLocalDateTime,
} from '../../time/zonedTime.ts';
import type { ShiftTemplate } from '../shiftTemplates/schemas.ts';
import type { ShiftChanges } from './schemas.ts';

const MAX_WALL_CLOCK_MINUTES = 24 * 60;

/** 24 wall-clock hours last 25 hours when the clocks go back. */
export const MAX_ELAPSED_SHIFT_MS = 25 * HOUR_MS;

export const MAX_BLOCK_SEGMENT_COUNT = 14;

function assertEndAfterStart({ start, end }: TimeRange): void {
  if (end <= start) throw new ApiError(400, 'shift_ends_before_start', 'end must be after start');
}

function requireValidRange(range: TimeRange, timeZone: string): TimeRange {
  assertEndAfterStart(range);
  const elapsedMs = range.end.getTime() - range.start.getTime();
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

/** The wall-clock times of the template's shift on `date`. */
export function getTemplateTimes(
  { startTime, durationHours }: ShiftTemplate,
  date: CalendarDate,
): { start: string; end: string } {
  const start = `${date}T${startTime}`;
  return { start, end: addWallClockMinutes(start, Math.round(durationHours * 60)) };
}

/** Divides a block into segments of 24 wall-clock hours. The last may be shorter. */
export function resolveSegmentRanges(
  times: { start: string; end: string },
  timeZone: string,
): TimeRange[] {
  const blockEnd = resolveInstant(times.end, timeZone);
  const ranges: TimeRange[] = [];
  let start = resolveInstant(times.start, timeZone);
  do {
    if (ranges.length === MAX_BLOCK_SEGMENT_COUNT) {
      const detail = `end must be at most ${MAX_BLOCK_SEGMENT_COUNT} days after start`;
      throw new ApiError(400, 'block_too_long', detail, { dayCount: MAX_BLOCK_SEGMENT_COUNT });
    }
    const nextDay = addWallClockMinutes(toLocalDateTime(start, timeZone), MAX_WALL_CLOCK_MINUTES);
    const range = clipRange(
      { start, end: resolveInstant(nextDay, timeZone) },
      { start, end: blockEnd },
    );
    assertEndAfterStart(range);
    ranges.push(range);
    start = range.end;
  } while (start < blockEnd);
  return ranges;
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
