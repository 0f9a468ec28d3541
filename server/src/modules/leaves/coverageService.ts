// The caller holds the locks of the affected shifts and of the member.
import type { MemberContext } from '../../context.ts';
import type { TimeRange } from '../../time/duration.ts';
import { getEnclosingRange, isRangeCovered, rangesOverlap } from '../../time/timeRanges.ts';
import { cancelAssignments } from '../assignments/crewService.ts';
import type { Duty } from '../duties/service.ts';
import { getMember } from '../members/service.ts';
import { createReplacement } from '../replacements/creationService.ts';
import { closeRequest } from '../replacements/requestService.ts';
import type { Replacement } from '../replacements/schemas.ts';
import { findReplacements } from '../replacements/service.ts';
import type { Leave, LeaveDetail } from './schemas.ts';
import { getLeavePeriod, listAffectedDuties } from './service.ts';

/** Keeps an active request that is already offered for all of `range`, and absorbs any other on it. */
async function requestReplacement(
  context: MemberContext,
  duty: Duty,
  range: TimeRange,
): Promise<Replacement> {
  const assignmentIds = duty.assignments.map(({ id }) => id);
  const requests = await findReplacements(context, { active: true, assignmentIds });
  const overlapping = requests.filter(request => rangesOverlap(request, range));
  for (const request of overlapping) {
    if (isRangeCovered(range, [request]) && !request.awaitingApproval) return request;
    await closeRequest(context, request.id, 'cancelled');
  }
  const { start, end } = getEnclosingRange([range, ...overlapping]);
  return createReplacement(context, {
    assignmentId: duty.id,
    start: start.toISOString(),
    end: end.toISOString(),
  });
}

/** Vacates the affected drafts, and returns the ids of the requests for the published duties. */
export async function releaseAffectedDuties(
  context: MemberContext,
  leave: Leave,
): Promise<string[]> {
  // The member is the requester, since the approver may not manage all of the member's stations.
  // The leave's approval also approves its requests.
  const requesterContext: MemberContext = {
    ...context,
    actor: await getMember(context, leave.memberId),
    department: { ...context.department, replacementApprovalRequired: false },
  };
  const period = getLeavePeriod(context, leave);
  const requestIds: string[] = [];
  for (const duty of await listAffectedDuties(context, leave)) {
    const assignments = duty.assignments.filter(assignment => rangesOverlap(assignment, period));
    if (duty.shiftStatus === 'planned') {
      await cancelAssignments(context, assignments);
    } else {
      const range = getEnclosingRange(assignments);
      requestIds.push((await requestReplacement(requesterContext, duty, range)).id);
    }
  }
  return requestIds;
}

/** A request that a colleague has already filled stays filled. */
export async function withdrawOpenedRequests(
  context: MemberContext,
  leave: LeaveDetail,
): Promise<void> {
  const ids = leave.replacements.map(({ id }) => id);
  for (const { id } of await findReplacements(context, { ids, active: true })) {
    await closeRequest(context, id, 'withdrawn');
  }
}
