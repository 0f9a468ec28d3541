import type { DepartmentContext, MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { assertPermitted, requireFound } from '../../http/errors.ts';
import { getToday } from '../../time/today.ts';
import { selectEvents } from './eventQueries.ts';
import type { PpeEvent } from './eventSchemas.ts';
import { assertCanReadPpeOf, canManageItem, canReadAllPpe } from './permissions.ts';
import { lockItemRow, selectItemPage, selectItems } from './queries.ts';
import { computeStatuses } from './rules.ts';
import type { PpeFilter, PpeItem, PpeListQuery } from './schemas.ts';

/** Every item that matches `filter`, by wearer and then type. It checks no permission. */
export async function findPpeItems(
  context: DepartmentContext,
  filter: PpeFilter,
): Promise<PpeItem[]> {
  const today = getToday(context);
  return (await selectItems(context.db, filter, today)).map(item => computeStatuses(item, today));
}

export async function listPpeItems(
  context: MemberContext,
  query: PpeListQuery,
): Promise<Page<PpeItem>> {
  const { db, actor } = context;
  const today = getToday(context);
  if (query.memberId) assertCanReadPpeOf(actor, query.memberId);
  const memberId = canReadAllPpe(actor) ? query.memberId : actor.id;
  const page = await selectItemPage(db, { ...query, memberId }, today);
  return { ...page, items: page.items.map(item => computeStatuses(item, today)) };
}

export async function getPpeItem(context: MemberContext, id: string): Promise<PpeItem> {
  const item = requireFound((await findPpeItems(context, { id }))[0], 'PPE item', id);
  assertCanReadPpeOf(context.actor, item.memberId);
  return item;
}

export async function lockPpeItem(
  context: MemberContext,
  id: string,
): Promise<PpeItem & { returnedToServiceAt: Date | null }> {
  const row = requireFound(await lockItemRow(context.db, id), 'PPE item', id);
  return { ...(await getPpeItem(context, id)), ...row };
}

export async function lockManagedPpeItem(context: MemberContext, id: string): Promise<PpeItem> {
  const { actor } = context;
  const item = await lockPpeItem(context, id);
  assertPermitted(canManageItem(actor, item), `Member ${actor.id} does not manage PPE item ${id}`);
  return item;
}

/** Latest first. */
export async function listPpeEvents(context: MemberContext, itemId: string): Promise<PpeEvent[]> {
  await getPpeItem(context, itemId);
  return selectEvents(context.db, itemId);
}
