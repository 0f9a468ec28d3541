import type { DepartmentContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import type { TimeRange } from '../../time/duration.ts';
import { listActiveAssignments } from '../assignments/service.ts';
import { listVacantRanges } from '../eligibility/service.ts';
import type { ShiftRecord } from '../shifts/service.ts';

/** What a request is about: an assignment, or a slot's vacancy when `assignmentId` is null. */
export interface RequestTarget {
  shiftId: string;
  slotId: string;
  assignmentId: string | null;
}

export function assertConfirmedShift({ id, status }: ShiftRecord): void {
  if (status !== 'confirmed') {
    throw new ApiError(409, 'shift_not_replaceable', `Shift ${id} is ${status}, not confirmed`);
  }
}

export function assertFutureStart(start: Date, now: Date): void {
  if (start <= now) throw new ApiError(409, 'replacement_started', 'start is not in the future');
}

/** The ranges of `target` that have not ended, and that another member could take. */
export async function listTargetRanges(
  context: DepartmentContext,
  shift: ShiftRecord,
  { slotId, assignmentId }: RequestTarget,
): Promise<TimeRange[]> {
  const assignments = await listActiveAssignments(context, shift.id);
  const ranges = assignmentId
    ? assignments.filter(({ id }) => id === assignmentId)
    : listVacantRanges(shift, slotId, assignments);
  return ranges.map(({ start, end }) => ({ start, end })).filter(({ end }) => end > context.now);
}
