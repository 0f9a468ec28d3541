import type { Actor, DepartmentContext, MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { assertPermitted, requireFound } from '../../http/errors.ts';
import { canManageStation } from '../auth/permissions.ts';
import { listManagedStationIds } from '../stations/service.ts';
import { selectSwap, selectSwapPage } from './queries.ts';
import type { Swap, SwapAction, SwapListQuery, SwapRecord } from './schemas.ts';

export function listParticipantIds({ offered, requested }: SwapRecord): string[] {
  return [offered.memberId, requested.memberId];
}

export function isPendingSwap({ status }: SwapRecord): boolean {
  return status === 'proposed' || status === 'awaiting_approval';
}

export function canApproveSwap(actor: Actor, { offered, requested }: SwapRecord): boolean {
  return canManageStation(actor, offered.stationId) && canManageStation(actor, requested.stationId);
}

function listActions(actor: Actor, swap: SwapRecord): SwapAction[] {
  if (!isPendingSwap(swap)) return [];
  if (swap.status === 'proposed' && actor.id === swap.requested.memberId) {
    return ['decline', 'accept'];
  }
  if (swap.status === 'awaiting_approval' && canApproveSwap(actor, swap)) {
    return ['refuse', 'approve'];
  }
  return listParticipantIds(swap).includes(actor.id) ? ['withdraw'] : [];
}

function toSwap(actor: Actor, swap: SwapRecord): Swap {
  return { ...swap, actions: listActions(actor, swap) };
}

export async function getSwapRecord({ db }: DepartmentContext, id: string): Promise<SwapRecord> {
  return requireFound(await selectSwap(db, { id }), 'swap', id);
}

export async function getSwap(context: MemberContext, id: string): Promise<Swap> {
  const { actor } = context;
  const swap = await getSwapRecord(context, id);
  assertPermitted(
    [swap.offered, swap.requested].some(
      ({ memberId, stationId }) => memberId === actor.id || canManageStation(actor, stationId),
    ),
    `Member ${actor.id} cannot read swap ${id}`,
  );
  return toSwap(actor, swap);
}

export async function listPendingSwaps(
  context: MemberContext,
  { stationId, ...page }: SwapListQuery,
): Promise<Page<Swap>> {
  const { db, actor } = context;
  const managedIds = await listManagedStationIds(context);
  const stationIds = managedIds.filter(id => !stationId || id === stationId);
  const audience = { memberId: actor.id, stationIds };
  const { items, nextCursor } = await selectSwapPage(db, { isPending: true, audience }, page);
  return { items: items.map(swap => toSwap(actor, swap)), nextCursor };
}
