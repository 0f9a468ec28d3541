import type { Actor, MemberContext } from '../../context.ts';
import type { SwapStatus } from '../../db/schema.generated.ts';
import { ApiError, assertPermitted } from '../../http/errors.ts';
import { resolveAlerts } from '../alerts/service.ts';
import { lockDutyShifts } from '../duties/service.ts';
import { listManagerIds } from '../members/service.ts';
import {
  APPROVAL_ALERT,
  COMPLETED_ALERT,
  DECLINED_ALERT,
  REFUSED_ALERT,
  swapAlertKinds,
  WITHDRAWN_ALERT,
  type SwapAlertKind,
} from './alertKinds.ts';
import { alertMembers } from './alertService.ts';
import { exchangeDuties, lockValidDuties } from './exchangeService.ts';
import { enqueueSwapExpiry } from './expiryService.ts';
import { updateSwapStatus } from './queries.ts';
import type { Swap, SwapAction } from './schemas.ts';
import { canApproveSwap, getSwap, isPendingSwap, listParticipantIds } from './service.ts';

interface Outcome {
  status: SwapStatus;
  alertKind: SwapAlertKind;
  /** Alerted in addition to the two members. */
  managerIds?: string[];
}

async function completeSwap(context: MemberContext, swap: Swap): Promise<Outcome> {
  await exchangeDuties(context, await lockValidDuties(context, swap));
  // Other proposals for these two duties are now outdated.
  await enqueueSwapExpiry(context, context.now);
  const stationIds = [swap.offered.stationId, swap.requested.stationId];
  const managerIds = await listManagerIds(context, stationIds);
  return { status: 'completed', alertKind: COMPLETED_ALERT, managerIds };
}

async function requestApproval(context: MemberContext, swap: Swap): Promise<Outcome> {
  await lockValidDuties(context, swap);
  const offeredManagerIds = await listManagerIds(context, [swap.offered.stationId]);
  const requestedManagerIds = await listManagerIds(context, [swap.requested.stationId]);
  const managerIds = offeredManagerIds.filter(id => requestedManagerIds.includes(id));
  return { status: 'awaiting_approval', alertKind: APPROVAL_ALERT, managerIds };
}

async function applyAction(
  context: MemberContext,
  swap: Swap,
  action: SwapAction,
): Promise<Outcome> {
  const { actor, department } = context;
  switch (action) {
    case 'accept':
      return department.replacementApprovalRequired && !canApproveSwap(actor, swap)
        ? requestApproval(context, swap)
        : completeSwap(context, swap);
    case 'approve':
      return completeSwap(context, swap);
    case 'decline':
      return { status: 'declined', alertKind: DECLINED_ALERT };
    case 'refuse':
      return { status: 'refused', alertKind: REFUSED_ALERT };
    case 'withdraw':
      return { status: 'withdrawn', alertKind: WITHDRAWN_ALERT };
  }
}

/** True when `swap` already has the status that this actor's `action` gives it. */
function isRetry(actor: Actor, swap: Swap, action: SwapAction): boolean {
  const { status } = swap;
  const isColleague = actor.id === swap.requested.memberId;
  switch (action) {
    case 'accept':
      return isColleague && (status === 'completed' || status === 'awaiting_approval');
    case 'decline':
      return isColleague && status === 'declined';
    case 'approve':
      return canApproveSwap(actor, swap) && status === 'completed';
    case 'refuse':
      return canApproveSwap(actor, swap) && status === 'refused';
    case 'withdraw':
      return listParticipantIds(swap).includes(actor.id) && status === 'withdrawn';
  }
}

/** A retry changes nothing and succeeds. */
export async function runSwapAction(
  context: MemberContext,
  id: string,
  action: SwapAction,
): Promise<Swap> {
  const { db, actor } = context;
  const { offered, requested } = await getSwap(context, id);
  await lockDutyShifts(context, [offered, requested]);
  // Reads what the previous lock holder committed.
  const swap = await getSwap(context, id);
  if (isRetry(actor, swap, action)) return swap;
  if (!isPendingSwap(swap)) {
    throw new ApiError(409, 'swap_closed', `Swap ${id} is ${swap.status}`);
  }
  assertPermitted(swap.actions.includes(action), `Member ${actor.id} cannot ${action} swap ${id}`);

  const { status, alertKind, managerIds = [] } = await applyAction(context, swap, action);
  await updateSwapStatus(db, id, status);
  await resolveAlerts(context, swapAlertKinds, { refId: id });
  const memberIds = [...listParticipantIds(swap), ...managerIds].filter(
    other => other !== actor.id,
  );
  await alertMembers(context, alertKind, swap, memberIds);
  return getSwap(context, id);
}
