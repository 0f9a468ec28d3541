import type { DepartmentContext, MemberContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { isRangeCovered, mergeRanges, rangesOverlap } from '../../time/timeRanges.ts';
import { listLinkedAssignments } from '../assignments/blockService.ts';
import { restoreAssignment } from '../assignments/segmentService.ts';
import {
  getAssignment,
  listActiveAssignments,
  setAssignmentStatus,
  type AssignmentRecord,
} from '../assignments/service.ts';
import { getShift } from '../shifts/service.ts';
import { REVERSED_ALERT } from './alertKinds.ts';
import { alertMembers } from './alertService.ts';
import { selectEvents } from './eventQueries.ts';
import { handleAssignmentsCancelled } from './lifecycleService.ts';
import { lockActiveMember, lockManagedRequest } from './managementService.ts';
import { selectRequests, type RequestRecord } from './queries.ts';
import { closeRequest } from './requestService.ts';
import type { Replacement } from './schemas.ts';
import { getReplacement } from './service.ts';

/** The requester's other parts of the slot, except those that have their own active request. */
async function listMergeableSegments(
  context: DepartmentContext,
  { shiftId, slotId }: AssignmentRecord,
  requesterId: string,
): Promise<AssignmentRecord[]> {
  const requests = await selectRequests(context.db, { active: true, slotIds: [slotId] });
  return (await listActiveAssignments(context, shiftId))
    .filter(assignment => assignment.slotId === slotId && assignment.memberId === requesterId)
    .filter(({ id }) => !requests.some(request => request.assignmentId === id));
}

/** One per segment of an on-call block. Empty once the replacement has changed or ended. */
async function listFillingAssignments(
  context: DepartmentContext,
  request: RequestRecord,
): Promise<AssignmentRecord[]> {
  if (request.status !== 'filled' || !request.fillingAssignmentId) return [];
  const first = await getAssignment(context, request.fillingAssignmentId);
  if (first.status !== 'assigned') return [];
  const shift = await getShift(context, request.shiftId);
  if (!shift.blockId) return [first];
  const linked = await listLinkedAssignments(context, shift, first);
  if (!isRangeCovered(request, mergeRanges(linked))) return [];
  return linked.filter(assignment => rangesOverlap(assignment, request));
}

async function reverseAssignment(
  context: DepartmentContext,
  assignment: AssignmentRecord,
  requesterId: string,
): Promise<void> {
  await setAssignmentStatus(context, assignment.id, 'cancelled');
  await handleAssignmentsCancelled(context, [assignment.id]);
  if (!assignment.replacedAssignmentId) return;
  await lockActiveMember(context, requesterId);
  const segments = await listMergeableSegments(context, assignment, requesterId);
  await restoreAssignment(context, assignment.replacedAssignmentId, assignment, segments);
}

/** Gives the range back to the requester, or makes the slot vacant again. A retry succeeds. */
export async function reverseReplacement(context: MemberContext, id: string): Promise<Replacement> {
  const request = await lockManagedRequest(context, id);
  const events = await selectEvents(context.db, id);
  if (events.some(({ kind }) => kind === 'reversed')) return getReplacement(context, id);

  const { requesterId } = request;
  const assignments = await listFillingAssignments(context, request);
  if (assignments.length === 0) {
    const detail = `Request ${id} has no replacement with status assigned`;
    throw new ApiError(409, 'replacement_not_reversible', detail);
  }

  for (const assignment of assignments) await reverseAssignment(context, assignment, requesterId);
  await closeRequest(context, id, 'reversed');
  await alertMembers(context, REVERSED_ALERT, request, {
    memberIds: [requesterId, ...assignments.map(({ memberId }) => memberId)].filter(
      other => other !== context.actor.id,
    ),
  });
  return getReplacement(context, id);
}
