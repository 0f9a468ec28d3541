import type { MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { requireFound } from '../../http/errors.ts';
import { selectInspection, selectInspectionPage } from './queries.ts';
import type { Inspection, InspectionListQuery } from './schemas.ts';
import { assertCanReadTargetType, listReadableTargetTypes } from './targetRegistry.ts';

export function listInspections(
  { db, actor }: MemberContext,
  query: InspectionListQuery,
): Promise<Page<Inspection>> {
  return selectInspectionPage(db, query, listReadableTargetTypes(actor));
}

export async function getInspection({ db, actor }: MemberContext, id: string): Promise<Inspection> {
  const inspection = requireFound(await selectInspection(db, id), 'inspection', id);
  assertCanReadTargetType(actor, inspection.targetType);
  return inspection;
}
