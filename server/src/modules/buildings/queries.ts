import {
  sql,
  type Insertable,
  type Kysely,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import { matchesSearch, NEXT_VERSION } from '../../db/expressions.ts';
import { selectPageByIds, TOTAL_COUNT, type Page, type PageQuery } from '../../db/pagination.ts';
import type { Buildings, DB } from '../../db/schema.generated.ts';
import { applySort, type SortExpressions } from '../../db/sorting.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import type { Building, BuildingListQuery, Contact, OpenDeficiency } from './schemas.ts';

export type BuildingRow = Omit<Building, 'dueStatus'>;

type BuildingFilter = Omit<BuildingListQuery, 'due' | keyof PageQuery> & {
  dueBy?: CalendarDate;
};

const OPEN_DEFICIENCY_COUNT = sql<number>`(
  SELECT count(*) FROM deficiencies WHERE target_id = buildings.id AND status = 'open'
)`;

const SORT_EXPRESSIONS: SortExpressions<BuildingListQuery> = {
  address: sql`sort_key`,
  riskLevel: sql`risk_level`,
  openDeficiencyCount: OPEN_DEFICIENCY_COUNT,
  nextInspection: sql`next_inspection`,
};

function filterBuildings(
  db: Kysely<DB>,
  { search, stationId, riskLevel, dueBy, archived = false }: BuildingFilter,
): SelectQueryBuilder<DB, 'buildings', object> {
  let query = db.selectFrom('buildings').where('archived', '=', archived);
  if (search) query = query.where(matchesSearch('searchText', search));
  if (stationId) query = query.where('stationId', '=', stationId);
  if (riskLevel) query = query.where('riskLevel', '=', riskLevel);
  if (dueBy) {
    query = query.where(eb => eb('nextInspection', '<=', dueBy).or('nextInspection', 'is', null));
  }
  return query;
}

function buildDetailQuery(db: Kysely<DB>): SelectQueryBuilder<DB, 'buildings', BuildingRow> {
  return db
    .selectFrom('buildings')
    .selectAll()
    .select(OPEN_DEFICIENCY_COUNT.as('openDeficiencyCount'))
    .$narrowType<{ contacts: Contact[] }>();
}

export function selectBuilding(db: Kysely<DB>, id: string): Promise<BuildingRow | undefined> {
  return buildDetailQuery(db).where('id', '=', id).executeTakeFirst();
}

export function selectBuildingPage(
  db: Kysely<DB>,
  filter: BuildingFilter & PageQuery,
): Promise<Page<BuildingRow>> {
  let query = applySort(filterBuildings(db, filter).select('id'), filter, SORT_EXPRESSIONS);
  if (filter.dueBy) query = query.orderBy('nextInspection').orderBy('riskLevel', 'desc');
  return selectPageByIds(db, query.orderBy('sortKey').orderBy('id'), buildDetailQuery(db), filter);
}

export async function countBuildings(db: Kysely<DB>, filter: BuildingFilter): Promise<number> {
  const { count } = await filterBuildings(db, filter)
    .select(db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** The most urgent open deficiencies of unarchived buildings. Each row repeats the total. */
export function selectOpenDeficiencies(
  db: Kysely<DB>,
  { stationId, today, limit }: { stationId?: string; today: CalendarDate; limit: number },
): Promise<(OpenDeficiency & { totalCount: number })[]> {
  return (
    filterBuildings(db, { stationId })
      .innerJoin('deficiencies', 'deficiencies.targetId', 'buildings.id')
      .select([
        'deficiencies.id',
        'buildings.id as buildingId',
        'address',
        'item',
        'description',
        'deadline',
      ])
      .select(sql<boolean>`coalesce(deadline < ${today}, false)`.as('overdue'))
      .select(TOTAL_COUNT)
      .where('targetType', '=', 'building')
      .where('status', '=', sql.lit('open'))
      // On the plain column, PostgreSQL would follow the index as if the total needed no other row.
      .orderBy(sql`coalesce(deadline, 'infinity')`)
      .orderBy('deficiencies.id')
      .limit(limit)
      .execute()
  );
}

export async function lockBuildingRow(db: Kysely<DB>, id: string): Promise<void> {
  await db.selectFrom('buildings').select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

export function insertBuilding(
  db: Kysely<DB>,
  row: Insertable<Buildings>,
): Promise<{ id: string }> {
  return db.insertInto('buildings').values(row).returning('id').executeTakeFirstOrThrow();
}

export async function updateBuildingRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<Buildings>,
): Promise<void> {
  await db
    .updateTable('buildings')
    .set({ ...row, version: NEXT_VERSION })
    .where('id', '=', id)
    .execute();
}

/** A visit that ended as absent or refused has no result, and does not count. */
export async function refreshLastInspection(db: Kysely<DB>, id: string): Promise<void> {
  await sql`
    UPDATE buildings SET last_inspection = greatest(
      initial_inspection,
      (SELECT max(date) FROM inspections WHERE target_id = ${id} AND result IS NOT NULL)
    ) WHERE id = ${id}
  `.execute(db);
}
