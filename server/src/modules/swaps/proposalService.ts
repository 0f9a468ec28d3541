import type { MemberContext } from '../../context.ts';
import { ApiError, assertPermitted } from '../../http/errors.ts';
import { addMilliseconds, DAY_MS } from '../../time/duration.ts';
import { getAssignment } from '../assignments/service.ts';
import { findUpcomingDuty, listDuties, lockDutyShifts, type Duty } from '../duties/service.ts';
import { findMembers } from '../members/service.ts';
import { PROPOSED_ALERT } from './alertKinds.ts';
import { alertMembers } from './alertService.ts';
import { assertBothEligible, filterSwappableDuties } from './eligibilityService.ts';
import { enqueueSwapExpiry } from './expiryService.ts';
import { insertSwap, selectSwap } from './queries.ts';
import type { NewSwap, Swap } from './schemas.ts';
import { getSwap } from './service.ts';

const OPTION_WINDOW_MS = 28 * DAY_MS;

async function getSwappableDuty(context: MemberContext, assignmentId: string): Promise<Duty> {
  const duty = await findUpcomingDuty(context, assignmentId);
  if (!duty) {
    const detail = `Assignment ${assignmentId} is inactive, unpublished or has started`;
    throw new ApiError(409, 'shift_not_swappable', detail);
  }
  return duty;
}

async function getOwnDuty(context: MemberContext, assignmentId: string): Promise<Duty> {
  const { memberId } = await getAssignment(context, assignmentId);
  const { id } = context.actor;
  assertPermitted(memberId === id, `Assignment ${assignmentId} is not that of member ${id}`);
  return getSwappableDuty(context, assignmentId);
}

function isCounterpart(offered: Duty, duty: Duty): boolean {
  return duty.memberId !== offered.memberId && duty.shiftId !== offered.shiftId;
}

/** The colleagues' duties, within 28 days of the actor's, that it can be swapped for. */
export async function listSwapOptions(
  context: MemberContext,
  assignmentId: string,
): Promise<{ offered: Duty; options: Duty[] }> {
  const offered = await getOwnDuty(context, assignmentId);
  const members = await findMembers(context, { active: true, stationId: offered.stationId });
  const duties = await listDuties(context, {
    memberIds: members.map(({ id }) => id),
    startsAfter: context.now,
    period: {
      start: addMilliseconds(offered.start, -OPTION_WINDOW_MS),
      end: addMilliseconds(offered.end, OPTION_WINDOW_MS),
    },
  });
  const candidates = duties.filter(duty => isCounterpart(offered, duty));
  return { offered, options: await filterSwappableDuties(context, offered, candidates) };
}

/** Returns the pending swap of the same two duties if there is one, so that a retry creates nothing. */
export async function proposeSwap(context: MemberContext, input: NewSwap): Promise<Swap> {
  const { db } = context;
  await lockDutyShifts(context, [
    await getAssignment(context, input.offeredAssignmentId),
    await getAssignment(context, input.requestedAssignmentId),
  ]);
  const offered = await getOwnDuty(context, input.offeredAssignmentId);
  const requested = await getSwappableDuty(context, input.requestedAssignmentId);
  if (!isCounterpart(offered, requested)) {
    throw new ApiError(
      400,
      'invalid_request',
      'expected assignments of two members and two shifts',
    );
  }

  const assignmentIds = { offeredAssignmentId: offered.id, requestedAssignmentId: requested.id };
  const existing = await selectSwap(db, { isPending: true, assignmentIds });
  if (existing) return getSwap(context, existing.id);

  await assertBothEligible(context, offered, requested);
  const { id } = await insertSwap(db, {
    ...assignmentIds,
    offeredStart: offered.start,
    offeredEnd: offered.end,
    requestedStart: requested.start,
    requestedEnd: requested.end,
  });
  const swap = await getSwap(context, id);
  await alertMembers(context, PROPOSED_ALERT, swap, [requested.memberId]);
  await enqueueSwapExpiry(
    context,
    offered.start < requested.start ? offered.start : requested.start,
  );
  return swap;
}
