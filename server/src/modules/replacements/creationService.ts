import type { DepartmentContext, MemberContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { TimeRange } from '../../time/duration.ts';
import { isRangeCovered, mergeRanges } from '../../time/timeRanges.ts';
import { resolveInstant } from '../../time/zonedTime.ts';
import { getAssignment } from '../assignments/service.ts';
import { assertCanManageStation, canManageStation } from '../auth/permissions.ts';
import { checkEligibility } from '../eligibility/service.ts';
import { getSlot, lockShift } from '../shifts/service.ts';
import { APPROVAL_ALERT, FILED_ALERT } from './alertKinds.ts';
import { alertMembers, alertRequesterAndOfficers } from './alertService.ts';
import { insertEvent } from './eventQueries.ts';
import { ADVANCE_REQUEST_JOB } from './jobTypes.ts';
import { advanceRequest } from './matchingService.ts';
import { insertRequest, type RequestRecord } from './queries.ts';
import { getRequest, toOpening } from './requestService.ts';
import type { NewReplacement, Replacement } from './schemas.ts';
import { getReplacement } from './service.ts';
import {
  assertConfirmedShift,
  assertFutureStart,
  findActiveRequest,
  findStartingTarget,
  listTargetParts,
  type RequestTarget,
  type TargetPart,
} from './targetService.ts';
import { getDefaultDeadline } from './timing.ts';

async function resolveTarget(
  context: MemberContext,
  { assignmentId, slotId }: NewReplacement,
): Promise<RequestTarget & { requesterId: string }> {
  if (assignmentId) {
    const assignment = await getAssignment(context, assignmentId);
    const { shiftId, memberId } = assignment;
    return { shiftId, slotId: assignment.slotId, assignmentId, requesterId: memberId };
  }
  if (!slotId) throw new ApiError(400, 'invalid_request', 'expected assignmentId or slotId');
  const { shiftId } = await getSlot(context, slotId);
  return { shiftId, slotId, assignmentId: null, requesterId: context.actor.id };
}

function filterRequestedParts(
  parts: TargetPart[],
  { start, end }: NewReplacement,
  timeZone: string,
): TargetPart[] {
  return parts
    .filter(part => start === undefined || part.end > resolveInstant(start, timeZone))
    .filter(part => end === undefined || part.start < resolveInstant(end, timeZone));
}

function resolvePeriod(
  { department, now }: DepartmentContext,
  input: NewReplacement,
  targetRanges: TimeRange[],
): TimeRange & { isPartial: boolean; deadline: Date } {
  const wholeRange = targetRanges.find(range => range.end > now);
  if (!wholeRange) {
    throw new ApiError(409, 'nothing_to_replace', 'The assignment is inactive or the slot filled');
  }
  const resolveField = (value: string | undefined, defaultValue: Date): Date =>
    value === undefined ? defaultValue : resolveInstant(value, department.timeZone);
  const start = resolveField(input.start, wholeRange.start);
  const end = resolveField(input.end, wholeRange.end);
  const deadline = resolveField(input.deadline, getDefaultDeadline(start, now));

  if (start >= end || !isRangeCovered({ start, end }, targetRanges)) {
    const detail = 'expected start before end, both inside the assignment or the vacancy';
    throw new ApiError(400, 'invalid_replacement_range', detail);
  }
  assertFutureStart(start, now);
  if (deadline <= now || deadline > start) {
    const detail = 'expected a deadline in the future and not after start';
    throw new ApiError(400, 'invalid_replacement_deadline', detail);
  }
  return { start, end, deadline, isPartial: !isRangeCovered(wholeRange, [{ start, end }]) };
}

/** The refusal omits the exclusion reasons, which are private to the colleague. */
async function assertEligibleColleague(
  context: DepartmentContext,
  request: RequestRecord,
): Promise<void> {
  const { preferredMemberId } = request;
  if (!preferredMemberId) return;
  const { reasons } = await checkEligibility(context, preferredMemberId, toOpening(request));
  if (reasons.length > 0) {
    throw new ApiError(409, 'colleague_not_eligible', `Member ${preferredMemberId} is ineligible`);
  }
}

/** Returns the target's active request if it has one, so that a retry creates nothing. */
export async function createReplacement(
  context: MemberContext,
  input: NewReplacement,
): Promise<Replacement> {
  const { db, actor, department } = context;
  const target = await resolveTarget(context, input);
  const shift = await lockShift(context, target.shiftId);
  const isOwnAssignment = target.assignmentId !== null && target.requesterId === actor.id;
  if (!isOwnAssignment) assertCanManageStation(actor, shift.stationId);
  assertConfirmedShift(shift);

  const parts = await listTargetParts(context, shift, target);
  const requestedParts = filterRequestedParts(parts, input, department.timeZone);
  const existing = await findActiveRequest(context, parts, requestedParts);
  if (existing) return getReplacement(context, existing.id);

  const period = resolvePeriod(context, input, mergeRanges(parts));
  const { id } = await insertRequest(db, {
    ...findStartingTarget(parts, period.start),
    ...period,
    requesterId: target.requesterId,
    reason: input.reason,
    preferredMemberId: input.preferredMemberId,
    awaitingApproval:
      department.replacementApprovalRequired && !canManageStation(actor, shift.stationId),
  });
  const request = await getRequest(context, id);
  await assertEligibleColleague(context, request);
  await insertEvent(db, id, 'created');
  await enqueueJob(context, ADVANCE_REQUEST_JOB, { requestId: id }, { runAt: request.deadline });

  if (request.awaitingApproval) {
    await alertRequesterAndOfficers(context, APPROVAL_ALERT, request, actor.id);
  }
  if (request.requesterId !== actor.id) {
    await alertMembers(context, FILED_ALERT, request, { memberIds: [request.requesterId] });
  }
  await advanceRequest(context, id);
  return getReplacement(context, id);
}
