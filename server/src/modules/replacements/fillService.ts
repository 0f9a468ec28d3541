import type { DepartmentContext, MemberContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { clipRange, rangesOverlap } from '../../time/timeRanges.ts';
import { splitAssignment } from '../assignments/segmentService.ts';
import {
  createAssignment,
  getAssignment,
  replaceAssignment,
  type AssignmentRecord,
} from '../assignments/service.ts';
import { checkEligibility } from '../eligibility/service.ts';
import { lockMembers } from '../members/service.ts';
import { getShift } from '../shifts/service.ts';
import { FILLED_ALERT } from './alertKinds.ts';
import { alertRequesterAndOfficers } from './alertService.ts';
import { enqueueRematch } from './jobTypes.ts';
import { updateOfferAnswer } from './offerQueries.ts';
import type { RequestRecord } from './queries.ts';
import { closeRequest, getRequest, toOpening } from './requestService.ts';
import { listTargetParts, type TargetPart } from './targetService.ts';

async function createFillingAssignment(
  context: DepartmentContext,
  { assignmentId, shiftId, slotId, start, end }: TargetPart,
  memberId: string,
): Promise<AssignmentRecord> {
  if (!assignmentId) return createAssignment(context, { shiftId, slotId, memberId, start, end });
  const original = await getAssignment(context, assignmentId);
  const segment = await splitAssignment(context, original, { start, end });
  return replaceAssignment(context, segment, memberId);
}

/** The caller holds the locks of the shift, the request and the member. */
export async function fillRequest(
  context: MemberContext,
  request: RequestRecord,
  memberId: string,
  outcome: 'accepted' | 'claimed' | 'assigned',
): Promise<RequestRecord> {
  const parts = await listTargetParts(context, await getShift(context, request.shiftId), request);
  const assignments = [];
  for (const part of parts.filter(other => rangesOverlap(other, request))) {
    const requestedPart = { ...part, ...clipRange(part, request) };
    assignments.push(await createFillingAssignment(context, requestedPart, memberId));
  }
  if (assignments.length === 0) {
    throw new ApiError(409, 'nothing_to_replace', `The target of request ${request.id} changed`);
  }
  await closeRequest(context, request.id, outcome, assignments[0]);
  const filledRequest = await getRequest(context, request.id);
  await alertRequesterAndOfficers(context, FILLED_ALERT, filledRequest, context.actor.id);
  await enqueueRematch(context);
  return filledRequest;
}

/** Gives the request to the actor, whose lock serializes their accepts on different shifts. */
export async function takeRequest(
  context: MemberContext,
  request: RequestRecord,
  outcome: 'accepted' | 'claimed',
): Promise<void> {
  const memberId = context.actor.id;
  await lockMembers(context, [memberId]);
  const [reason] = (await checkEligibility(context, memberId, toOpening(request))).reasons;
  if (reason) {
    const detail = `Member ${memberId} is not eligible: ${reason}`;
    throw new ApiError(409, 'not_eligible', detail, { reason });
  }
  await updateOfferAnswer(context.db, { requestId: request.id, memberId }, 'accepted');
  await fillRequest(context, request, memberId, outcome);
}
