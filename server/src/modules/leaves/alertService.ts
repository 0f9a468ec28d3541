import type { MemberContext } from '../../context.ts';
import { createAlerts } from '../alerts/service.ts';
import type { LeaveAlertKind } from './alertKinds.ts';
import type { Leave } from './schemas.ts';

/** Alerts `memberIds`, except the actor. */
export function alertMembers(
  context: MemberContext,
  kind: LeaveAlertKind,
  { id, memberName, startsOn, endsOn }: Leave,
  memberIds: string[],
): Promise<void> {
  return createAlerts(context, kind, {
    memberIds: memberIds.filter(memberId => memberId !== context.actor.id),
    refId: id,
    parameters: { memberName, startsOn, endsOn },
  });
}
