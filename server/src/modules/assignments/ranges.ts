import { addMilliseconds, type TimeRange } from '../../time/duration.ts';

/**
 * An assignment keeps its offset from the shift's start, and one that ended with the shift still
 * does. The result is empty when the assignment starts after the end of a shortened shift.
 */
export function moveAssignmentRange(
  assignment: TimeRange,
  previousShift: TimeRange,
  movedShift: TimeRange,
): TimeRange {
  const offsetMs = movedShift.start.getTime() - previousShift.start.getTime();
  const end = addMilliseconds(assignment.end, offsetMs);
  const endsWithShift = assignment.end >= previousShift.end || end > movedShift.end;
  return {
    start: addMilliseconds(assignment.start, offsetMs),
    end: endsWithShift ? movedShift.end : end,
  };
}
