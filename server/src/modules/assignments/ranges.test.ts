import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getElapsedMinutes, MINUTE_MS } from '../../time/duration.ts';
import { mergeRanges } from '../../time/timeRanges.ts';
import { moveAssignmentRange } from './ranges.ts';

function buildRange(startMinute, endMinute) {
  return { start: new Date(startMinute * MINUTE_MS), end: new Date(endMinute * MINUTE_MS) };
}

test('partial assignments that fill a slot still fill it exactly once after any move', () => {
  const minutes = fc.integer({ min: 1, max: 720 });
  const property = fc.property(
    minutes,
    minutes,
    minutes,
    minutes,
    (first, second, offset, duration) => {
      const shift = buildRange(0, first + second);
      const movedShift = buildRange(offset, offset + 2 * duration);

      const ranges = [buildRange(0, first), buildRange(first, first + second)]
        .map(range => moveAssignmentRange(range, shift, movedShift))
        .filter(({ start, end }) => start < end);

      expect(mergeRanges(ranges)).toEqual([movedShift]);
      expect(ranges.reduce((sum, range) => sum + getElapsedMinutes(range), 0)).toBe(2 * duration);
    },
  );

  fc.assert(property, { seed: 1 });
});
