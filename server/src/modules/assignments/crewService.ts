// Changes to several assignments at once. They check no permission.
import type { DepartmentContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import type { TimeRange } from '../../time/duration.ts';
import { lockMembers } from '../members/service.ts';
import { handleAssignmentsCancelled } from '../replacements/lifecycleService.ts';
import { lockShifts } from '../shifts/service.ts';
import {
  selectFutureAssignments,
  selectOverlappingMember,
  updateAssignmentRanges,
  updateAssignmentsAsCancelled,
  updateCrewStatus,
} from './crewQueries.ts';
import { selectShiftAssignments, type AssignmentRecord } from './queries.ts';
import { moveAssignmentRange } from './ranges.ts';
import { isActiveAssignment } from './service.ts';

export function markCrewAsWorked({ db }: DepartmentContext, shiftIds: string[]): Promise<void> {
  return updateCrewStatus(db, shiftIds, { from: ['assigned'], to: 'worked' });
}

export function markCrewAsAssigned({ db }: DepartmentContext, shiftId: string): Promise<void> {
  return updateCrewStatus(db, [shiftId], { from: ['worked'], to: 'assigned' });
}

export function cancelCrew({ db }: DepartmentContext, shiftId: string): Promise<void> {
  return updateCrewStatus(db, [shiftId], {
    from: ['assigned', 'worked', 'absent'],
    to: 'cancelled',
  });
}

export async function cancelAssignments(
  context: DepartmentContext,
  assignments: AssignmentRecord[],
): Promise<void> {
  if (assignments.length === 0) return;
  const ids = assignments.map(({ id }) => id);
  await updateAssignmentsAsCancelled(context.db, ids);
  await handleAssignmentsCancelled(context, ids);
}

async function assertNoOverlap(
  context: DepartmentContext,
  assignments: AssignmentRecord[],
): Promise<void> {
  const memberIds = assignments.map(({ memberId }) => memberId);
  await lockMembers(context, memberIds);
  const member = await selectOverlappingMember(context.db, assignments);
  if (member) {
    throw new ApiError(409, 'crew_overlap', `Member ${member.id} has an overlapping assignment`, {
      name: member.displayName,
    });
  }
}

/** Moves all of the shift's assignments to `range`, or throws if one would overlap another. */
export async function moveCrew(
  context: DepartmentContext,
  shift: TimeRange & { id: string },
  range: TimeRange,
): Promise<void> {
  const assignments = (await selectShiftAssignments(context.db, shift.id))
    .filter(({ status }) => status !== 'cancelled')
    .map(assignment => ({ ...assignment, ...moveAssignmentRange(assignment, shift, range) }));
  const remaining = assignments.filter(({ start, end }) => start < end);
  const emptied = assignments.filter(({ start, end }) => start >= end);

  await cancelAssignments(context, emptied);
  await assertNoOverlap(context, remaining.filter(isActiveAssignment));
  await updateAssignmentRanges(context.db, remaining);
}

/**
 * Cancels the member's assignments that have not started, and returns their count. Call it before
 * anything else locks the member. It holds that lock until the commit, so none can be added.
 */
export async function vacateFutureAssignments(
  context: DepartmentContext,
  memberId: string,
): Promise<number> {
  const { db, now } = context;
  const shiftIds = (await selectFutureAssignments(db, memberId, now)).map(({ shiftId }) => shiftId);
  await lockShifts(context, shiftIds);
  await lockMembers(context, [memberId]);

  const assignments = await selectFutureAssignments(db, memberId, now);
  await cancelAssignments(context, assignments);
  return assignments.length;
}
