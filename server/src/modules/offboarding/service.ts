import type { MemberContext } from '../../context.ts';
import { setMemberActive, unlinkAccount } from '../members/editService.ts';
import type { Member } from '../members/schemas.ts';

export async function deactivateMember(context: MemberContext, id: string): Promise<Member> {
  return setMemberActive(context, id, false);
}

/** Unlinking the account means that reactivation alone does not restore its access. */
export async function leaveDepartment(context: MemberContext): Promise<void> {
  await deactivateMember(context, context.actor.id);
  await unlinkAccount(context, context.actor.id);
}
