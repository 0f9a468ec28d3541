import type { MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { assertPermitted, requireFound } from '../../http/errors.ts';
import { selectInspection, selectInspectionPage } from './queries.ts';
import type { Inspection, InspectionListQuery } from './schemas.ts';
import { findReadableTargets } from './targetRegistry.ts';

export async function listInspections(
  context: MemberContext,
  query: InspectionListQuery,
): Promise<Page<Inspection>> {
  const readable = await findReadableTargets(context, query.targetType);
  return selectInspectionPage(context.db, query, readable);
}

export async function getInspection(context: MemberContext, id: string): Promise<Inspection> {
  const inspection = requireFound(await selectInspection(context.db, id), 'inspection', id);
  const { targetType, targetId } = inspection;
  const { types, ids } = await findReadableTargets(context, targetType);
  assertPermitted(
    types.includes(targetType) || ids.includes(targetId),
    `Member ${context.actor.id} cannot read the inspections of ${targetType} ${targetId}`,
  );
  return inspection;
}
