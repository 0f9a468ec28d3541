import type { MemberContext } from '../../context.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { getEnclosingRange } from '../../time/timeRanges.ts';
import type { Duty } from '../duties/service.ts';
import { evaluateMember } from '../eligibility/evaluation.ts';
import type { ExclusionReason } from '../eligibility/schemas.ts';
import { loadEligibilitySnapshot, type EligibilitySnapshot } from '../eligibility/snapshot.ts';

function loadSnapshot(context: MemberContext, duties: Duty[]): Promise<EligibilitySnapshot> {
  const ids = [...new Set(duties.map(({ memberId }) => memberId))];
  return loadEligibilitySnapshot(context, getEnclosingRange(duties), { ids });
}

/** Evaluates the member of `released` for `acquired`, as if they no longer had `released`. */
function findExclusionReason(
  snapshot: EligibilitySnapshot,
  released: Duty,
  acquired: Duty,
): ExclusionReason | undefined {
  const { memberId } = released;
  const member = requireFound(
    snapshot.members.find(({ id }) => id === memberId),
    'member',
    memberId,
  );
  const releasedIds = released.assignments.map(({ id }) => id);
  const assignments = member.assignments.filter(({ id }) => !releasedIds.includes(id));
  return evaluateMember(snapshot, { ...member, assignments }, acquired).reasons[0];
}

/** Those of `candidates` whose swap with `offered` is valid for both members. */
export async function filterSwappableDuties(
  context: MemberContext,
  offered: Duty,
  candidates: Duty[],
): Promise<Duty[]> {
  const snapshot = await loadSnapshot(context, [offered, ...candidates]);
  return candidates.filter(
    duty =>
      !findExclusionReason(snapshot, offered, duty) &&
      !findExclusionReason(snapshot, duty, offered),
  );
}

/** The refusal gives a reason only about the actor, because a colleague's is private. */
export async function assertBothEligible(
  context: MemberContext,
  offered: Duty,
  requested: Duty,
): Promise<void> {
  const snapshot = await loadSnapshot(context, [offered, requested]);

  function assertEligible(released: Duty, acquired: Duty): void {
    const reason = findExclusionReason(snapshot, released, acquired);
    if (!reason) return;
    const detail = `Member ${released.memberId} is not eligible for assignment ${acquired.id}`;
    throw released.memberId === context.actor.id
      ? new ApiError(409, 'not_eligible', detail, { reason })
      : new ApiError(409, 'swap_member_not_eligible', detail, { name: released.memberName });
  }

  assertEligible(offered, requested);
  assertEligible(requested, offered);
}
