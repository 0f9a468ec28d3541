import {
  sql,
  type Insertable,
  type Kysely,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { isAnyOf, matchesSearch, NEXT_VERSION } from '../../db/expressions.ts';
import { selectPage, selectPageByIds, type Page, type PageQuery } from '../../db/pagination.ts';
import type { AssetEvents, Assets, DB } from '../../db/schema.generated.ts';
import { applySort, type SortExpressions } from '../../db/sorting.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import type { MaintenanceSchedule } from './maintenanceSchemas.ts';
import type { Asset, AssetEvent, AssetFilter, AssetListQuery } from './schemas.ts';

export type AssetRow = Selectable<Assets>;
export type DetailedAssetRow = AssetRow &
  Pick<Asset, 'odometerKm' | 'lastInspection' | 'openDeficiencyCount'> & {
    scheduleRows: Omit<MaintenanceSchedule, 'dueStatus'>[];
  };

const LATEST_ODOMETER_READING = sql<number | null>`(
  SELECT odometer_km FROM (
    (SELECT date, inspected_at AS read_at, (details ->> 'odometerKm')::integer AS odometer_km
     FROM inspections WHERE target_id = assets.id AND details ->> 'odometerKm' IS NOT NULL
     ORDER BY inspected_at DESC LIMIT 1)
    UNION ALL
    SELECT date, created_at, odometer_km
    FROM maintenance_records WHERE asset_id = assets.id AND odometer_km IS NOT NULL
  ) AS readings
  WHERE assets.kind = 'vehicle' ORDER BY date DESC, read_at DESC LIMIT 1
)`;

const LAST_INSPECTION_DATE = sql<string | null>`(
  SELECT date FROM inspections WHERE target_id = assets.id ORDER BY inspected_at DESC LIMIT 1
)`;

const SORT_EXPRESSIONS: SortExpressions<AssetListQuery> = {
  name: sql`search_text`,
  station: sql`(SELECT normalize_search_text(name) FROM stations WHERE stations.id = station_id)`,
  lastInspection: LAST_INSPECTION_DATE,
  nextDue: sql`(SELECT min(next_due) FROM maintenance_schedules WHERE asset_id = assets.id)`,
  status: sql`status`,
};

function buildDetailQuery(db: Kysely<DB>): SelectQueryBuilder<DB, 'assets', DetailedAssetRow> {
  return db
    .selectFrom('assets')
    .selectAll()
    .select(eb => [
      LATEST_ODOMETER_READING.as('odometerKm'),
      LAST_INSPECTION_DATE.as('lastInspection'),
      sql<number>`(
        SELECT count(*) FROM deficiencies WHERE target_id = assets.id AND status = 'open'
      )`.as('openDeficiencyCount'),
      jsonArrayFrom(
        eb
          .selectFrom('maintenanceSchedules')
          .select(['id', 'assetId', 'name', 'intervalDays', 'lastMaintenance', 'nextDue'])
          .whereRef('assetId', '=', 'assets.id')
          .orderBy('nextDue')
          .orderBy('name'),
      ).as('scheduleRows'),
    ]);
}

export function selectAssets(
  db: Kysely<DB>,
  { ids, stationId, archived }: AssetFilter,
): Promise<DetailedAssetRow[]> {
  let query = buildDetailQuery(db).orderBy('kind').orderBy('searchText').orderBy('id');
  if (ids) query = query.where(isAnyOf('id', ids));
  if (stationId) query = query.where('stationId', '=', stationId);
  if (archived !== undefined) query = query.where('archived', '=', archived);
  return query.execute();
}

export function selectAssetPage(
  db: Kysely<DB>,
  { search, stationId, kind, status, maintenanceDue, archived = false, ...page }: AssetListQuery,
  warningHorizon: CalendarDate,
): Promise<Page<DetailedAssetRow>> {
  let query = db
    .selectFrom('assets')
    .select('id')
    .where('archived', '=', archived)
    .$call(assets => applySort(assets, page, SORT_EXPRESSIONS))
    .orderBy('kind')
    .orderBy('searchText')
    .orderBy('id');
  if (search) query = query.where(matchesSearch('searchText', search));
  if (stationId) query = query.where('stationId', '=', stationId);
  if (kind) query = query.where('kind', '=', kind);
  if (status) query = query.where('status', '=', status);
  if (maintenanceDue !== undefined) {
    const dueSchedules = db
      .selectFrom('maintenanceSchedules')
      .where('nextDue', '<=', warningHorizon);
    query = query.where('id', maintenanceDue ? 'in' : 'not in', dueSchedules.select('assetId'));
  }
  return selectPageByIds(db, query, buildDetailQuery(db), page);
}

export function lockAssetRow(db: Kysely<DB>, id: string): Promise<AssetRow | undefined> {
  return db
    .selectFrom('assets')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function insertAsset(db: Kysely<DB>, row: Insertable<Assets>): Promise<{ id: string }> {
  return db.insertInto('assets').values(row).returning('id').executeTakeFirstOrThrow();
}

export function updateAssetRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<Assets>,
): Promise<AssetRow> {
  return db
    .updateTable('assets')
    .set({ ...row, version: NEXT_VERSION })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function insertAssetEvent(
  db: Kysely<DB>,
  row: Insertable<AssetEvents>,
): Promise<void> {
  await db.insertInto('assetEvents').values(row).execute();
}

export function selectAssetEventPage(
  db: Kysely<DB>,
  assetId: string,
  page: PageQuery,
): Promise<Page<AssetEvent>> {
  const query = db
    .selectFrom('assetEvents')
    .innerJoin('members', 'members.id', 'assetEvents.memberId')
    .selectAll('assetEvents')
    .select('members.displayName as memberName')
    .where('assetId', '=', assetId)
    .orderBy('assetEvents.createdAt', 'desc')
    .orderBy('assetEvents.id');
  return selectPage(query, page);
}
