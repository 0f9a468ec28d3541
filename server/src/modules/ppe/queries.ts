import {
  sql,
  type Insertable,
  type Kysely,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import { isAnyOf, matchesSearch, NEXT_VERSION } from '../../db/expressions.ts';
import { selectPageByIds, type Page } from '../../db/pagination.ts';
import type { DB, PpeItems } from '../../db/schema.generated.ts';
import { applySort, type SortExpressions } from '../../db/sorting.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { isAtStation, isInView, isNotRetired } from './conditions.ts';
import type { StoredPpeItem } from './rules.ts';
import type { PpeFilter, PpeListQuery } from './schemas.ts';

type ItemQuery<Row> = SelectQueryBuilder<DB, 'ppeItems' | 'members', Row>;

function buildSortExpressions(today: CalendarDate): SortExpressions<PpeListQuery> {
  return {
    type: sql`type`,
    memberName: sql`members.search_text`,
    serial: sql`nullif(lower(serial), '')`,
    size: sql`nullif(lower(size), '')`,
    retirementDate: sql`retirement_date`,
    status: sql`CASE WHEN ${isNotRetired(today)} THEN status ELSE 'retired' END`,
  };
}

function joinWearers(db: Kysely<DB>): ItemQuery<object> {
  return db.selectFrom('ppeItems').leftJoin('members', 'members.id', 'ppeItems.memberId');
}

function addItemColumns(query: ItemQuery<object>): ItemQuery<StoredPpeItem> {
  return query.selectAll('ppeItems').select([
    'members.displayName as memberName',
    sql<string[]>`to_json(CASE WHEN ppe_items.member_id IS NULL
      THEN array_remove(ARRAY[ppe_items.station_id], NULL)
      ELSE ARRAY(SELECT station_id FROM member_stations WHERE member_id = ppe_items.member_id)
    END)`.as('stationIds'),
  ]);
}

function filterItems(
  db: Kysely<DB>,
  { id, memberId, memberIds, search, view, type, stationId, ...sortQuery }: PpeFilter,
  today: CalendarDate,
): ItemQuery<object> {
  let query = joinWearers(db)
    .where(isAtStation(stationId))
    .$call(items => applySort(items, sortQuery, buildSortExpressions(today)))
    .orderBy('members.searchText')
    .orderBy('memberId')
    .orderBy('type')
    .orderBy('retirementDate')
    .orderBy('ppeItems.id');

  if (id) query = query.where('ppeItems.id', '=', id);
  if (memberId) query = query.where('memberId', '=', memberId);
  if (memberIds) query = query.where(isAnyOf('memberId', memberIds));
  if (type) query = query.where('type', '=', type);
  if (view) query = query.where(isInView(view, today));
  if (search) {
    query = query.where(eb =>
      eb.or([
        matchesSearch('ppeItems.searchText', search),
        matchesSearch('members.searchText', search),
      ]),
    );
  }
  return query;
}

export function selectItems(
  db: Kysely<DB>,
  filter: PpeFilter,
  today: CalendarDate,
): Promise<StoredPpeItem[]> {
  return addItemColumns(filterItems(db, filter, today)).execute();
}

export function selectItemPage(
  db: Kysely<DB>,
  query: PpeListQuery,
  today: CalendarDate,
): Promise<Page<StoredPpeItem>> {
  const idQuery = filterItems(db, query, today).select('ppeItems.id');
  return selectPageByIds(db, idQuery, addItemColumns(joinWearers(db)), query);
}

export function lockItemRow(
  db: Kysely<DB>,
  id: string,
): Promise<{ returnedToServiceAt: Date | null } | undefined> {
  return db
    .selectFrom('ppeItems')
    .select('returnedToServiceAt')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function insertItem(db: Kysely<DB>, row: Insertable<PpeItems>): Promise<{ id: string }> {
  return db.insertInto('ppeItems').values(row).returning('id').executeTakeFirstOrThrow();
}

export async function updateItemRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<PpeItems>,
): Promise<void> {
  await db
    .updateTable('ppeItems')
    .set({ ...row, version: NEXT_VERSION })
    .where('id', '=', id)
    .execute();
}

/** Recomputes the dates from the history, whose entries arrive in any order. */
export async function updateCareDates(db: Kysely<DB>, id: string): Promise<void> {
  await db
    .updateTable('ppeItems')
    .set({
      lastAdvancedInspection: sql`greatest(initial_advanced_inspection, (
        SELECT max(date) FROM inspections
        WHERE target_id = ${id} AND details ->> 'level' = 'advanced'
      ))`,
      lastCleaning: sql`(SELECT max(date) FROM ppe_events WHERE item_id = ${id} AND type = 'cleaned')`,
    })
    .where('id', '=', id)
    .execute();
}

export async function selectInspectionIds(db: Kysely<DB>, itemId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('inspections')
    .select('id')
    .where('targetId', '=', itemId)
    .execute();
  return rows.map(({ id }) => id);
}
