import type { DepartmentContext, MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { requireFound } from '../../http/errors.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { getToday } from '../../time/today.ts';
import {
  resolveDeficiencyRows,
  selectDeficiency,
  selectDeficiencyPage,
  updateDeficiencyRow,
} from './deficiencyQueries.ts';
import type { Deficiency, DeficiencyChanges, DeficiencyListQuery } from './deficiencySchemas.ts';
import { findReadableTargets, INSPECTION_TARGETS } from './targetRegistry.ts';

interface Resolution extends Pick<Deficiency, 'targetType' | 'targetId'> {
  ids: string[];
  resolvedOn: CalendarDate;
  resolution?: string;
}

export async function listDeficiencies(
  context: MemberContext,
  query: DeficiencyListQuery,
): Promise<Page<Deficiency>> {
  return selectDeficiencyPage(context.db, query, {
    readable: await findReadableTargets(context, query.targetType),
    today: getToday(context),
  });
}

async function getDeficiency(context: DepartmentContext, id: string): Promise<Deficiency> {
  return requireFound(await selectDeficiency(context.db, id, getToday(context)), 'deficiency', id);
}

/** Ignores ids that are resolved, belong to another target or were repeated after `resolvedOn`. */
export async function resolveDeficiencies(
  context: MemberContext,
  { targetType, targetId, ids, resolvedOn, resolution }: Resolution,
): Promise<void> {
  if (ids.length === 0) return;
  await INSPECTION_TARGETS[targetType].authorizeDeficiencyChange(context, targetId);
  await resolveDeficiencyRows(
    context.db,
    { ids, targetId },
    { resolvedOn, resolvedBy: context.actor.id, resolution },
  );
}

export async function updateDeficiency(
  context: MemberContext,
  id: string,
  changes: DeficiencyChanges,
): Promise<Deficiency> {
  const { targetType, targetId } = await getDeficiency(context, id);
  await INSPECTION_TARGETS[targetType].authorizeDeficiencyChange(context, targetId);
  // Read again, now that the target is locked.
  const { status: currentStatus } = await getDeficiency(context, id);
  const status = changes.status ?? currentStatus;
  const statusFields =
    status === 'resolved'
      ? { resolvedOn: getToday(context), resolvedBy: context.actor.id }
      : { resolvedOn: null, resolvedBy: null };
  await updateDeficiencyRow(context.db, id, {
    ...changes,
    status,
    ...(status !== currentStatus && statusFields),
  });
  return getDeficiency(context, id);
}
