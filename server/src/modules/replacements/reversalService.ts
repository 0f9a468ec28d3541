import type { DepartmentContext, MemberContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { restoreAssignment } from '../assignments/segmentService.ts';
import {
  listActiveAssignments,
  setAssignmentStatus,
  type AssignmentRecord,
} from '../assignments/service.ts';
import { REVERSED_ALERT } from './alertKinds.ts';
import { alertMembers } from './alertService.ts';
import { handleAssignmentsCancelled } from './lifecycleService.ts';
import { lockActiveMember, lockManagedRequest } from './managementService.ts';
import { selectRequests, type RequestRecord } from './queries.ts';
import { closeRequest } from './requestService.ts';
import type { Replacement } from './schemas.ts';
import { getReplacement } from './service.ts';

/** The requester's other parts of the slot, except those that have their own active request. */
async function listMergeableSegments(
  { db }: DepartmentContext,
  { slotId, requesterId }: RequestRecord,
  assignments: AssignmentRecord[],
): Promise<AssignmentRecord[]> {
  const requests = await selectRequests(db, { active: true, slotIds: [slotId] });
  return assignments
    .filter(assignment => assignment.slotId === slotId && assignment.memberId === requesterId)
    .filter(({ id }) => !requests.some(request => request.assignmentId === id));
}

/** Gives the range back to the requester, or makes the slot vacant again. */
export async function reverseReplacement(context: MemberContext, id: string): Promise<Replacement> {
  const request = await lockManagedRequest(context, id);
  const { assignmentId, requesterId, fillingAssignmentId } = request;
  const assignments = await listActiveAssignments(context, request.shiftId);
  const fillingAssignment = assignments.find(other => other.id === fillingAssignmentId);
  if (request.status !== 'filled' || fillingAssignment?.status !== 'assigned') {
    const detail = `Request ${id} has no replacement with status assigned`;
    throw new ApiError(409, 'replacement_not_reversible', detail);
  }

  await setAssignmentStatus(context, fillingAssignment.id, 'cancelled');
  await handleAssignmentsCancelled(context, [fillingAssignment.id]);
  if (assignmentId) {
    await lockActiveMember(context, requesterId);
    const segments = await listMergeableSegments(context, request, assignments);
    await restoreAssignment(context, assignmentId, fillingAssignment, segments);
  }
  await closeRequest(context, id, 'reversed');
  await alertMembers(context, REVERSED_ALERT, request, {
    memberIds: [requesterId, fillingAssignment.memberId].filter(
      other => other !== context.actor.id,
    ),
  });
  return getReplacement(context, id);
}
