import {
  sql,
  type Insertable,
  type Kysely,
  type RawBuilder,
  type SelectQueryBuilder,
} from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import { selectPage, type Page } from '../../db/pagination.ts';
import type { DB, Inspections } from '../../db/schema.generated.ts';
import type { Inspection, InspectionListQuery, ReadableTargets } from './schemas.ts';

export function hasReadableTarget(
  table: 'inspections' | 'deficiencies',
  { types, ids }: ReadableTargets,
): RawBuilder<boolean> {
  return sql`(${isAnyOf(`${table}.targetType`, types)} OR ${isAnyOf(`${table}.targetId`, ids)})`;
}

function buildInspectionQuery(
  db: Kysely<DB>,
): SelectQueryBuilder<DB, 'inspections' | 'members', Inspection> {
  return db
    .selectFrom('inspections')
    .innerJoin('members', 'members.id', 'inspections.inspectorId')
    .selectAll('inspections')
    .select('members.displayName as inspectorName')
    .$narrowType<Pick<Inspection, 'checklist' | 'details'>>();
}

export function selectInspection(db: Kysely<DB>, id: string): Promise<Inspection | undefined> {
  return buildInspectionQuery(db).where('inspections.id', '=', id).executeTakeFirst();
}

export function selectInspectionPage(
  db: Kysely<DB>,
  { targetType, targetId, ...page }: InspectionListQuery,
  readable: ReadableTargets,
): Promise<Page<Inspection>> {
  let query = buildInspectionQuery(db)
    .where(hasReadableTarget('inspections', readable))
    .orderBy('inspectedAt', 'desc')
    .orderBy('inspections.id');
  if (targetType) query = query.where('targetType', '=', targetType);
  if (targetId) query = query.where('targetId', '=', targetId);
  return selectPage(query, page);
}

export async function upsertInspection(
  db: Kysely<DB>,
  row: Insertable<Inspections>,
): Promise<void> {
  await db
    .insertInto('inspections')
    .values(row)
    .onConflict(conflict => conflict.columns(['departmentId', 'id']).doUpdateSet(row))
    .execute();
}
