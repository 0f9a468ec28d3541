// The caller holds the locks of both shifts.
import type { MemberContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { replaceAssignment, setAssignmentStatus } from '../assignments/service.ts';
import type { DutySummary } from '../duties/schemas.ts';
import { findUpcomingDuty, type Duty } from '../duties/service.ts';
import { lockMembers } from '../members/service.ts';
import { handleAssignmentsCancelled } from '../replacements/lifecycleService.ts';
import { assertBothEligible } from './eligibilityService.ts';
import type { SwapRecord } from './schemas.ts';
import { listParticipantIds } from './service.ts';

interface DutyPair {
  offered: Duty;
  requested: Duty;
}

async function getUnchangedDuty(
  context: MemberContext,
  { id, start, end }: DutySummary,
): Promise<Duty> {
  const duty = await findUpcomingDuty(context, id);
  if (duty?.start.getTime() !== start.getTime() || duty.end.getTime() !== end.getTime()) {
    throw new ApiError(409, 'swap_outdated', `Assignment ${id} changed after the proposal`);
  }
  return duty;
}

/** Locks both members, and throws unless the swap is still valid for each. */
export async function lockValidDuties(context: MemberContext, swap: SwapRecord): Promise<DutyPair> {
  await lockMembers(context, listParticipantIds(swap));
  const offered = await getUnchangedDuty(context, swap.offered);
  const requested = await getUnchangedDuty(context, swap.requested);
  await assertBothEligible(context, offered, requested);
  return { offered, requested };
}

export async function exchangeDuties(
  context: MemberContext,
  { offered, requested }: DutyPair,
): Promise<void> {
  // The two duties may overlap, so the colleague is released before taking the offered one.
  for (const { id } of requested.assignments) await setAssignmentStatus(context, id, 'replaced');
  for (const assignment of offered.assignments) {
    await replaceAssignment(context, assignment, requested.memberId);
  }
  for (const assignment of requested.assignments) {
    await replaceAssignment(context, assignment, offered.memberId);
  }
  const replacedIds = [...offered.assignments, ...requested.assignments].map(({ id }) => id);
  await handleAssignmentsCancelled(context, replacedIds);
}
