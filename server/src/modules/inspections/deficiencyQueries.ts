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
import type { Inspection, ReadableTargets } from './schemas.ts';

export type NewDeficiencyRow = Insertable<Deficiencies>;
export type DeficiencyRowChanges = Updateable<Deficiencies>;

const hasArchivedBuilding = sql<boolean>`EXISTS (
  SELECT FROM buildings WHERE buildings.id = deficiencies.target_id AND archived
)`;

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
  if (!targetId && !inspectionId) query = query.where(eb => eb.not(hasArchivedBuilding));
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

/** What other inspections found on the target, unless it was resolved by the date of `inspection`. */
export function selectKnownDeficiencies(
  db: Kysely<DB>,
  inspection: Pick<Inspection, 'id' | 'targetId' | 'date'>,
  today: CalendarDate,
): Promise<Deficiency[]> {
  return buildDeficiencyQuery(db, today)
    .where('deficiencies.targetId', '=', inspection.targetId)
    .where('inspectionId', '<>', inspection.id)
    .where(eb => eb('status', '=', 'open').or('resolvedOn', '>', inspection.date))
    .orderBy('status')
    .orderBy('inspections.inspectedAt')
    .execute();
}

/** Editing an inspection does not overwrite a deficiency that another one repeated. */
export async function upsertDeficiencies(db: Kysely<DB>, rows: NewDeficiencyRow[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insertInto('deficiencies')
    .values(rows)
    .onConflict(conflict =>
      conflict
        .columns(['inspectionId', 'itemIndex', 'departmentId'])
        .doUpdateSet(eb => ({
          item: eb.ref('excluded.item'),
          section: eb.ref('excluded.section'),
          description: eb.ref('excluded.description'),
          severity: eb.ref('excluded.severity'),
          codeReference: eb.ref('excluded.codeReference'),
          photoKeys: eb.ref('excluded.photoKeys'),
          deadline: eb.ref('excluded.deadline'),
          repeatedOn: null,
        }))
        .where(
          sql<boolean>`deficiencies.repeated_on IS NULL OR deficiencies.item <> excluded.item`,
        ),
    )
    .execute();
}

/** Deletes those that an edited inspection no longer reports, unless resolved or repeated since. */
export async function deleteWithdrawnDeficiencies(
  db: Kysely<DB>,
  inspectionId: string,
  reportedItemIndexes: number[],
): Promise<void> {
  await db
    .deleteFrom('deficiencies')
    .where('inspectionId', '=', inspectionId)
    .where('status', '=', 'open')
    .where('repeatedOn', 'is', null)
    .where(sql<boolean>`item_index <> ALL(${reportedItemIndexes})`)
    .execute();
}

export async function updateDeficiencyRow(
  db: Kysely<DB>,
  id: string,
  changes: DeficiencyRowChanges,
): Promise<void> {
  await db.updateTable('deficiencies').set(changes).where('id', '=', id).execute();
}

export async function resolveDeficiencyRows(
  db: Kysely<DB>,
  { ids, targetId }: { ids: string[]; targetId: string },
  changes: DeficiencyRowChanges & { resolvedOn: CalendarDate },
): Promise<void> {
  await db
    .updateTable('deficiencies')
    .set({ ...changes, status: 'resolved' })
    .where(isAnyOf('id', ids))
    .where('targetId', '=', targetId)
    .where('status', '=', 'open')
    .where(eb => eb('repeatedOn', 'is', null).or('repeatedOn', '<=', changes.resolvedOn))
    .execute();
}
