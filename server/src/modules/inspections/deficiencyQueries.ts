import {
  sql,
  type Insertable,
  type Kysely,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import { isAnyOf, matchesSearch } from '../../db/expressions.ts';
import { selectPage, type Page } from '../../db/pagination.ts';
import type { DB, Deficiencies } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import type { Deficiency, DeficiencyListQuery } from './deficiencySchemas.ts';
import { hasReadableTarget } from './queries.ts';
import type { ReadableTargets } from './schemas.ts';

export type NewDeficiencyRow = Insertable<Deficiencies>;

function buildDeficiencyQuery(
  db: Kysely<DB>,
  today: CalendarDate,
): SelectQueryBuilder<DB, 'deficiencies' | 'inspections', Deficiency> {
  return db
    .selectFrom('deficiencies')
    .innerJoin('inspections', 'inspections.id', 'deficiencies.inspectionId')
    .selectAll('deficiencies')
    .select([
      'inspections.targetName',
      'inspections.date as foundOn',
      sql<boolean>`(status = 'open' AND deadline < ${today}) IS TRUE`.as('overdue'),
      sql<string | null>`(SELECT display_name FROM members WHERE id = resolved_by)`.as(
        'resolverName',
      ),
    ]);
}

export function selectDeficiency(
  db: Kysely<DB>,
  id: string,
  today: CalendarDate,
): Promise<Deficiency | undefined> {
  return buildDeficiencyQuery(db, today).where('deficiencies.id', '=', id).executeTakeFirst();
}

/** Open deficiencies come first, by deadline; resolved ones follow, the latest first. */
export function selectDeficiencyPage(
  db: Kysely<DB>,
  { targetType, targetId, inspectionId, status, search, ...page }: DeficiencyListQuery,
  { readable, today }: { readable: ReadableTargets; today: CalendarDate },
): Promise<Page<Deficiency>> {
  let query = buildDeficiencyQuery(db, today)
    .where(hasReadableTarget('deficiencies', readable))
    .orderBy('resolvedOn', order => order.desc().nullsFirst())
    .orderBy('deadline')
    .orderBy('inspectionId')
    .orderBy('itemIndex');
  if (targetType) query = query.where('deficiencies.targetType', '=', targetType);
  if (targetId) query = query.where('deficiencies.targetId', '=', targetId);
  if (inspectionId) query = query.where('inspectionId', '=', inspectionId);
  if (status) query = query.where('status', '=', status);
  if (search) {
    query = query.where(eb =>
      eb.or([
        matchesSearch('inspections.searchText', search),
        matchesSearch('deficiencies.searchText', search),
      ]),
    );
  }
  return selectPage(query, page);
}

export async function upsertDeficiencies(db: Kysely<DB>, rows: NewDeficiencyRow[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insertInto('deficiencies')
    .values(rows)
    .onConflict(conflict =>
      conflict.columns(['inspectionId', 'itemIndex', 'departmentId']).doUpdateSet(eb => ({
        item: eb.ref('excluded.item'),
        description: eb.ref('excluded.description'),
        severity: eb.ref('excluded.severity'),
        codeReference: eb.ref('excluded.codeReference'),
        photoKeys: eb.ref('excluded.photoKeys'),
        deadline: eb.ref('excluded.deadline'),
      })),
    )
    .execute();
}

export async function deleteOpenDeficiencies(
  db: Kysely<DB>,
  inspectionId: string,
  keptItemIndexes: number[],
): Promise<void> {
  await db
    .deleteFrom('deficiencies')
    .where('inspectionId', '=', inspectionId)
    .where('status', '=', 'open')
    .where(sql<boolean>`item_index <> ALL(${keptItemIndexes})`)
    .execute();
}

export async function updateDeficiencyRows(
  db: Kysely<DB>,
  filter: Pick<Deficiency, 'targetId' | 'status'> & { ids: string[] },
  row: Updateable<Deficiencies>,
): Promise<void> {
  await db
    .updateTable('deficiencies')
    .set(row)
    .where(isAnyOf('id', filter.ids))
    .where('targetId', '=', filter.targetId)
    .where('status', '=', filter.status)
    .execute();
}
