import type { MemberContext } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { getToday } from '../../time/today.ts';
import { resolveDeficiencies } from '../inspections/deficiencyService.ts';
import { deleteCleaningRow } from './eventQueries.ts';
import type { PpeEventBatch } from './eventSchemas.ts';
import { applyPpeEvent, refreshPpeItem } from './eventService.ts';
import type { PpeItem } from './schemas.ts';
import { lockManagedPpeItem } from './service.ts';

/** Records one event for each item, all or nothing. Sorting the ids gives one lock order. */
export async function recordPpeEvents(
  context: MemberContext,
  { itemIds, resolvedDeficiencyIds = [], ...event }: PpeEventBatch,
): Promise<PpeItem[]> {
  const items: PpeItem[] = [];
  for (const id of [...new Set(itemIds)].sort()) {
    items.push(await applyPpeEvent(context, await lockManagedPpeItem(context, id), event));
    await resolveDeficiencies(context, {
      targetType: 'ppe',
      targetId: id,
      ids: resolvedDeficiencyIds,
      resolvedOn: event.date ?? getToday(context),
      resolution: event.notes,
    });
  }
  return items;
}

/** A cleaning entered by mistake would postpone the next one. Other events are final. */
export async function deletePpeCleaning(context: MemberContext, id: string): Promise<void> {
  const { itemId } = requireFound(await deleteCleaningRow(context.db, id), 'PPE cleaning', id);
  await lockManagedPpeItem(context, itemId);
  await refreshPpeItem(context, itemId);
}
