import type { DepartmentContext, MemberContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { isRangeCovered } from '../../time/timeRanges.ts';
import { resolveAlerts } from '../alerts/service.ts';
import { assertCanManageStation } from '../auth/permissions.ts';
import { redactEvaluation } from '../eligibility/privacy.ts';
import type { CandidateQuery, Evaluation } from '../eligibility/schemas.ts';
import { findCandidates } from '../eligibility/service.ts';
import { getMember, lockMembers } from '../members/service.ts';
import { getShift, getSlot } from '../shifts/service.ts';
import { APPROVAL_ALERT, ASSIGNED_ALERT, WITHDRAWN_ALERT } from './alertKinds.ts';
import { alertMembers } from './alertService.ts';
import { insertEvent } from './eventQueries.ts';
import { fillRequest } from './fillService.ts';
import { advanceRequest } from './matchingService.ts';
import { selectRequests, updateRequestRow, type RequestRecord } from './queries.ts';
import {
  assertActiveRequest,
  closeRequest,
  getRequest,
  lockRequest,
  toOpening,
} from './requestService.ts';
import type { Replacement } from './schemas.ts';
import { getReplacement } from './service.ts';
import { assertConfirmedShift, listTargetRanges } from './targetService.ts';

export async function lockManagedRequest(
  context: MemberContext,
  id: string,
): Promise<RequestRecord> {
  const request = await lockRequest(context, id);
  assertCanManageStation(context.actor, request.stationId);
  return request;
}

export async function lockActiveMember(context: DepartmentContext, id: string): Promise<void> {
  await lockMembers(context, [id]);
  const { active, displayName: name } = await getMember(context, id);
  if (!active) throw new ApiError(409, 'assignee_inactive', `Member ${id} is inactive`, { name });
}

export async function findRequestCandidates(
  context: MemberContext,
  id: string,
  query: CandidateQuery,
): Promise<Evaluation> {
  const request = await getRequest(context, id);
  assertCanManageStation(context.actor, request.stationId);
  const opening = toOpening({ ...request, allStations: query.allStations ?? request.allStations });
  return redactEvaluation(context.actor, await findCandidates(context, opening));
}

export async function approveRequest(context: MemberContext, id: string): Promise<Replacement> {
  const request = await lockManagedRequest(context, id);
  assertActiveRequest(request, context.now);
  if (request.awaitingApproval) {
    await updateRequestRow(context.db, id, { awaitingApproval: false });
    await insertEvent(context.db, id, 'approved');
    await resolveAlerts(context, [APPROVAL_ALERT], { refId: id });
    await advanceRequest(context, id);
  }
  return getReplacement(context, id);
}

/** Opens the request to every station, and sends a batch at once. */
export async function widenRequest(context: MemberContext, id: string): Promise<Replacement> {
  const request = await lockManagedRequest(context, id);
  assertActiveRequest(request, context.now);
  if (!request.allStations) {
    const changes = { allStations: true, nextBatchAt: null, batchIntervalMs: null };
    await updateRequestRow(context.db, id, changes);
    await insertEvent(context.db, id, 'widened');
    await advanceRequest(context, id);
  }
  return getReplacement(context, id);
}

/** For the requester, or for an officer, who also rejects an unapproved request this way. */
export async function withdrawRequest(context: MemberContext, id: string): Promise<Replacement> {
  const request = await lockRequest(context, id);
  const { assignmentId, requesterId, stationId } = request;
  const isOwnAssignment = assignmentId !== null && requesterId === context.actor.id;
  if (!isOwnAssignment) assertCanManageStation(context.actor, stationId);
  if (request.status === 'cancelled') return getReplacement(context, id);

  assertActiveRequest(request, context.now);
  await closeRequest(context, id, 'withdrawn');
  if (assignmentId && !isOwnAssignment) {
    await alertMembers(context, WITHDRAWN_ALERT, request, { memberIds: [requesterId] });
  }
  return getReplacement(context, id);
}

/** An expired request no longer follows changes to its shift, so its target is checked again. */
async function assertTargetUnchanged(
  context: DepartmentContext,
  request: RequestRecord,
): Promise<void> {
  const { id: slotId, shiftId } = await getSlot(context, request.slotId);
  const shift = await getShift(context, shiftId);
  assertConfirmedShift(shift);
  const slotRequests = await selectRequests(context.db, { active: true, slotIds: [slotId] });
  const isSuperseded = slotRequests.some(other => other.assignmentId === request.assignmentId);
  if (isSuperseded || !isRangeCovered(request, await listTargetRanges(context, shift, request))) {
    throw new ApiError(409, 'nothing_to_replace', `The target of request ${request.id} changed`);
  }
}

/** As for any manual assignment, only an overlap blocks. It also works after expiry. */
export async function assignReplacement(
  context: MemberContext,
  id: string,
  memberId: string,
): Promise<Replacement> {
  const request = await lockManagedRequest(context, id);
  const isRetry = request.status === 'filled' && request.filledBy === memberId;
  if (isRetry) return getReplacement(context, id);
  if (request.status === 'expired') await assertTargetUnchanged(context, request);
  else assertActiveRequest(request, context.now);
  if (request.assignmentId && memberId === request.requesterId) {
    throw new ApiError(409, 'assignee_is_requester', `Member ${memberId} is the requester`);
  }
  await lockActiveMember(context, memberId);
  const filledRequest = await fillRequest(context, request, memberId, 'assigned');
  await alertMembers(context, ASSIGNED_ALERT, filledRequest, { memberIds: [memberId] });
  return getReplacement(context, id);
}
