import type { DepartmentContext, MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { requireFound } from '../../http/errors.ts';
import { addDays, type CalendarDate } from '../../time/calendarDate.ts';
import { getToday } from '../../time/today.ts';
import {
  deleteOpenDeficiencies,
  selectDeficiency,
  selectDeficiencyPage,
  updateDeficiencyRows,
  upsertDeficiencies,
  type NewDeficiencyRow,
} from './deficiencyQueries.ts';
import type { Deficiency, DeficiencyChanges, DeficiencyListQuery } from './deficiencySchemas.ts';
import type { Inspection } from './schemas.ts';
import { findReadableTargets, INSPECTION_TARGETS } from './targetRegistry.ts';

const GENERAL_ITEM_INDEX = -1;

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

/** One deficiency per failed item, or a general one when only the result reports a problem. */
function buildDeficiencyRows(inspection: Inspection): NewDeficiencyRow[] {
  const { id: inspectionId, targetType, targetId, date, result, notes, photoKeys } = inspection;
  const { correctionDayCount } = INSPECTION_TARGETS[targetType];
  const defaults = {
    inspectionId,
    targetType,
    targetId,
    severity: result === 'fail' ? 'major' : 'minor',
    deadline: correctionDayCount === undefined ? null : addDays(date, correctionDayCount),
  } as const;
  const itemRows = [...inspection.checklist.entries()]
    .filter(([, answer]) => answer.ok === false)
    .map(([itemIndex, answer]) => ({
      ...defaults,
      itemIndex,
      item: answer.item,
      description: answer.note ?? '',
      severity: answer.severity ?? defaults.severity,
      codeReference: answer.codeReference,
      photoKeys: answer.photoKeys,
      deadline: answer.deadline ?? defaults.deadline,
    }));
  if (itemRows.length > 0 || result === 'pass' || result === null) return itemRows;
  return [{ ...defaults, itemIndex: GENERAL_ITEM_INDEX, item: '', description: notes, photoKeys }];
}

/** Makes the inspection's tracked deficiencies match its answers. Resolved ones are kept. */
export async function trackDeficiencies(
  { db }: DepartmentContext,
  inspection: Inspection,
): Promise<void> {
  const rows = buildDeficiencyRows(inspection);
  const itemIndexes = rows.map(row => row.itemIndex);
  await deleteOpenDeficiencies(db, inspection.id, itemIndexes);
  await upsertDeficiencies(db, rows);
}

/** Ignores ids that are already resolved or belong to another target. */
export async function resolveDeficiencies(
  context: MemberContext,
  { targetType, targetId, ids, resolvedOn, resolution }: Resolution,
): Promise<void> {
  if (ids.length === 0) return;
  await INSPECTION_TARGETS[targetType].authorizeDeficiencyChange(context, targetId);
  await updateDeficiencyRows(
    context.db,
    { ids, targetId, status: 'open' },
    { status: 'resolved', resolvedOn, resolvedBy: context.actor.id, resolution },
  );
}

export async function updateDeficiency(
  context: MemberContext,
  id: string,
  changes: DeficiencyChanges,
): Promise<Deficiency> {
  const { targetType, targetId, status: currentStatus } = await getDeficiency(context, id);
  await INSPECTION_TARGETS[targetType].authorizeDeficiencyChange(context, targetId);
  const status = changes.status ?? currentStatus;
  const statusFields =
    status === 'resolved'
      ? { resolvedOn: getToday(context), resolvedBy: context.actor.id }
      : { resolvedOn: null, resolvedBy: null };
  await updateDeficiencyRows(
    context.db,
    { ids: [id], targetId, status: currentStatus },
    { ...changes, status, ...(status !== currentStatus && statusFields) },
  );
  return getDeficiency(context, id);
}
