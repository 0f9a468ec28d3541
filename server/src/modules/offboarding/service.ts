import type { MemberContext } from '../../context.ts';
import { vacateFutureAssignments } from '../assignments/crewService.ts';
import { revokeFeed } from '../calendarFeeds/service.ts';
import { setMemberActive, unlinkAccount } from '../members/editService.ts';
import type { Member } from '../members/schemas.ts';
import { handleMemberDeactivated } from '../replacements/lifecycleService.ts';

export async function deactivateMember(context: MemberContext, id: string): Promise<Member> {
  await vacateFutureAssignments(context, id);
  const member = await setMemberActive(context, id, false);
  await handleMemberDeactivated(context, id);
  await revokeFeed(context, id);
  return member;
}

/** Unlinking the account means that reactivation alone does not restore its access. */
export async function leaveDepartment(context: MemberContext): Promise<void> {
  await deactivateMember(context, context.actor.id);
  await unlinkAccount(context, context.actor.id);
}
