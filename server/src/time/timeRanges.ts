import type { TimeRange } from './duration.ts';

export function rangesOverlap(first: TimeRange, second: TimeRange): boolean {
  return (
    first.start.getTime() < second.end.getTime() && second.start.getTime() < first.end.getTime()
  );
}

/** True when one of `ranges`, which must be merged, contains all of `target`. */
export function isRangeCovered(target: TimeRange, ranges: TimeRange[]): boolean {
  return ranges.some(
    ({ start, end }) =>
      start.getTime() <= target.start.getTime() && target.end.getTime() <= end.getTime(),
  );
}

/** The part of `range` inside `bounds`, which it must overlap. */
export function clipRange({ start, end }: TimeRange, bounds: TimeRange): TimeRange {
  return {
    start: start.getTime() < bounds.start.getTime() ? bounds.start : start,
    end: end.getTime() > bounds.end.getTime() ? bounds.end : end,
  };
}

/** Sorts `ranges`, and joins those that overlap or are adjacent. */
export function mergeRanges(ranges: TimeRange[]): TimeRange[] {
  const merged: TimeRange[] = [];
  for (const { start, end } of ranges.toSorted((a, b) => a.start.getTime() - b.start.getTime())) {
    const previous = merged.at(-1);
    if (!previous || start > previous.end) merged.push({ start, end });
    else if (end > previous.end) previous.end = end;
  }
  return merged;
}

/** The shortest range that contains all of `ranges`, which must not be empty. */
export function getEnclosingRange(ranges: TimeRange[]): TimeRange {
  return {
    start: new Date(Math.min(...ranges.map(({ start }) => start.getTime()))),
    end: new Date(Math.max(...ranges.map(({ end }) => end.getTime()))),
  };
}

function subtractRange(range: TimeRange, removed: TimeRange): TimeRange[] {
  if (!rangesOverlap(range, removed)) return [range];
  return [
    { start: range.start, end: removed.start },
    { start: removed.end, end: range.end },
  ].filter(({ start, end }) => start < end);
}

export function subtractRanges(ranges: TimeRange[], removedRanges: TimeRange[]): TimeRange[] {
  return removedRanges.reduce(
    (remaining, removed) => remaining.flatMap(range => subtractRange(range, removed)),
    ranges,
  );
}
