// The writes in this file check no permission and send no alert. Callers hold the shift's lock.
import type { DepartmentContext } from '../../context.ts';
import type { TimeRange } from '../../time/duration.ts';
import { subtractRanges } from '../../time/timeRanges.ts';
import { insertAssignment, updateAssignmentRow, type AssignmentRecord } from './queries.ts';

/** Shortens the assignment to `range`, and gives its member a new one for each remaining part. */
export async function splitAssignment(
  { db }: DepartmentContext,
  assignment: AssignmentRecord,
  range: TimeRange,
): Promise<AssignmentRecord> {
  const { id, shiftId, slotId, memberId, replacedAssignmentId } = assignment;
  const remainingRanges = subtractRanges([assignment], [range]);
  if (remainingRanges.length === 0) return assignment;
  const shortened = await updateAssignmentRow(db, id, { start: range.start, end: range.end });
  for (const { start, end } of remainingRanges) {
    await insertAssignment(db, { shiftId, slotId, memberId, replacedAssignmentId, start, end });
  }
  return shortened;
}

/** Reactivates a replaced assignment over `range`, and absorbs those of `segments` adjacent to it. */
export async function restoreAssignment(
  { db }: DepartmentContext,
  id: string,
  range: TimeRange,
  segments: AssignmentRecord[],
): Promise<void> {
  const previous = segments.find(({ end }) => end.getTime() === range.start.getTime());
  const next = segments.find(({ start }) => start.getTime() === range.end.getTime());
  for (const segment of [previous, next]) {
    if (segment) await updateAssignmentRow(db, segment.id, { status: 'cancelled' });
  }
  await updateAssignmentRow(db, id, {
    status: 'assigned',
    start: (previous ?? range).start,
    end: (next ?? range).end,
  });
}
