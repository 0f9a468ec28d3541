import {
  sql,
  type Insertable,
  type Kysely,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import { NEXT_VERSION } from '../../db/expressions.ts';
import { selectPage, TOTAL_COUNT, type Page } from '../../db/pagination.ts';
import type { DB, WaterPoints } from '../../db/schema.generated.ts';
import type { WaterPointFilter, WaterPointListQuery } from './schemas.ts';

export type WaterPointRow = Selectable<WaterPoints>;

function filterWaterPoints(
  db: Kysely<DB>,
  { stationId, kind, status, archived = false }: WaterPointFilter,
): SelectQueryBuilder<DB, 'waterPoints', WaterPointRow> {
  let query = db.selectFrom('waterPoints').selectAll().where('archived', '=', archived);
  if (stationId) {
    query = query.where(eb => eb('stationId', '=', stationId).or('stationId', 'is', null));
  }
  if (kind) query = query.where('kind', '=', kind);
  if (status) query = query.where('status', '=', status);
  return query.orderBy('number').orderBy('id');
}

export function selectWaterPointPage(
  db: Kysely<DB>,
  query: WaterPointListQuery,
): Promise<Page<WaterPointRow>> {
  return selectPage(filterWaterPoints(db, query), query);
}

/** Out-of-service points first, then restricted ones. Each row repeats the total. */
export function selectUnusableWaterPoints(
  db: Kysely<DB>,
  { stationId, limit }: { stationId?: string; limit: number },
): Promise<(WaterPointRow & { totalCount: number })[]> {
  return filterWaterPoints(db, { stationId })
    .select(TOTAL_COUNT)
    .where('status', '<>', sql.lit('usable'))
    .clearOrderBy()
    .orderBy('status', 'desc')
    .orderBy('number')
    .orderBy('id')
    .limit(limit)
    .execute();
}

export function selectWaterPoint(db: Kysely<DB>, id: string): Promise<WaterPointRow | undefined> {
  return db.selectFrom('waterPoints').selectAll().where('id', '=', id).executeTakeFirst();
}

export function lockWaterPointRow(db: Kysely<DB>, id: string): Promise<WaterPointRow | undefined> {
  return db
    .selectFrom('waterPoints')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function insertWaterPoint(
  db: Kysely<DB>,
  row: Insertable<WaterPoints>,
): Promise<WaterPointRow> {
  return db.insertInto('waterPoints').values(row).returningAll().executeTakeFirstOrThrow();
}

export async function updateWaterPointRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<WaterPoints>,
): Promise<void> {
  await db
    .updateTable('waterPoints')
    .set({ ...row, version: NEXT_VERSION })
    .where('id', '=', id)
    .execute();
}

/** Recomputes the columns that summarize the point's inspections and flow tests. */
export async function refreshHistoryColumns(db: Kysely<DB>, id: string): Promise<void> {
  await sql`
    WITH latest_test AS (
      SELECT date, flow_lpm FROM flow_tests WHERE water_point_id = ${id}
      ORDER BY date DESC, sequence_number DESC LIMIT 1
    )
    UPDATE water_points SET
      last_inspection = greatest(
        initial_inspection, (SELECT max(date) FROM inspections WHERE target_id = ${id})
      ),
      last_flow_test = (SELECT date FROM latest_test),
      flow_lpm = coalesce((SELECT flow_lpm FROM latest_test), initial_flow_lpm)
    WHERE id = ${id}
  `.execute(db);
}
