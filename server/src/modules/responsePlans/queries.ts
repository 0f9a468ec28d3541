import {
  sql,
  type Insertable,
  type Kysely,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import { isAnyOf, NEXT_VERSION } from '../../db/expressions.ts';
import { selectPageByIds, type Page } from '../../db/pagination.ts';
import type { DB, ResponsePlans } from '../../db/schema.generated.ts';
import type { Contact } from '../buildings/schemas.ts';
import type { MediaFile } from '../media/schemas.ts';
import type {
  NearbyWaterPoint,
  PlanBuilding,
  ResponsePlan,
  ResponsePlanListQuery,
} from './schemas.ts';

const NEAREST_WATER_POINT_COUNT = 5;

type NearbyWaterPointRow = Omit<NearbyWaterPoint, 'flowClass' | 'distanceMetres'>;

export interface PlanRow extends Omit<
  ResponsePlan,
  'linkedBuildingIds' | 'nearestWaterPoints' | 'reviewOverdue'
> {
  nearestWaterPoints: NearbyWaterPointRow[];
}

const buildingColumns = sql`id, address, municipality, name, use, risk_level, station_id, lat, lng`;

const building = sql<PlanBuilding>`(
  SELECT to_json(main) FROM (
    SELECT ${buildingColumns} FROM buildings WHERE id = response_plans.building_id
  ) main
)`;

const linkedBuildings = sql<PlanBuilding[]>`(
  SELECT coalesce(json_agg(linked), '[]') FROM (
    SELECT ${buildingColumns} FROM response_plan_buildings JOIN buildings ON id = building_id
    WHERE plan_id = response_plans.id ORDER BY sort_key
  ) linked
)`;

const files = sql<MediaFile[]>`(
  SELECT coalesce(json_agg(uploaded), '[]') FROM (
    SELECT key, file_name, content_type, byte_count FROM media
    WHERE key = ANY(response_plans.file_keys) AND byte_count IS NOT NULL
    ORDER BY array_position(response_plans.file_keys, key)
  ) uploaded
)`;

const nearestWaterPoints = sql<NearbyWaterPointRow[]>`(
  SELECT coalesce(json_agg(nearest), '[]') FROM buildings origin, LATERAL (
    SELECT id, number, kind, status, address, lat, lng, flow_lpm, volume_litres FROM water_points
    WHERE status = 'usable' AND NOT archived
    ORDER BY project_to_mercator(lat, lng) <-> project_to_mercator(origin.lat, origin.lng)
    LIMIT ${NEAREST_WATER_POINT_COUNT}
  ) nearest
  WHERE origin.id = response_plans.building_id AND origin.lat IS NOT NULL
)`;

function buildPlanQuery(db: Kysely<DB>): SelectQueryBuilder<DB, 'responsePlans', PlanRow> {
  return db
    .selectFrom('responsePlans')
    .selectAll()
    .select([
      building.as('building'),
      linkedBuildings.as('linkedBuildings'),
      files.as('files'),
      nearestWaterPoints.as('nearestWaterPoints'),
    ])
    .$narrowType<{ contacts: Contact[] }>();
}

export function selectPlanPage(
  db: Kysely<DB>,
  { archived = false, ...page }: ResponsePlanListQuery,
): Promise<Page<PlanRow>> {
  const idQuery = db
    .selectFrom('responsePlans')
    .select('id')
    .where('archived', '=', archived)
    .orderBy(sql`normalize_search_text(title)`)
    .orderBy('id');
  return selectPageByIds(db, idQuery, buildPlanQuery(db), page);
}

export function selectPlan(db: Kysely<DB>, id: string): Promise<PlanRow | undefined> {
  return buildPlanQuery(db).where('id', '=', id).executeTakeFirst();
}

export function lockPlanRow(db: Kysely<DB>, id: string): Promise<{ version: number } | undefined> {
  return db
    .selectFrom('responsePlans')
    .select('version')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function insertPlan(
  db: Kysely<DB>,
  row: Insertable<ResponsePlans>,
): Promise<{ id: string }> {
  return db.insertInto('responsePlans').values(row).returning('id').executeTakeFirstOrThrow();
}

export async function updatePlanRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<ResponsePlans>,
): Promise<void> {
  await db
    .updateTable('responsePlans')
    .set({ ...row, version: NEXT_VERSION })
    .where('id', '=', id)
    .execute();
}

export async function replaceLinkedBuildings(
  db: Kysely<DB>,
  planId: string,
  buildingIds: string[],
): Promise<void> {
  await db
    .deleteFrom('responsePlanBuildings')
    .where('planId', '=', planId)
    .where(eb => eb.not(isAnyOf('buildingId', buildingIds)))
    .execute();
  await sql`
    INSERT INTO response_plan_buildings (plan_id, building_id)
    SELECT ${planId}, unnest(${buildingIds}::uuid[]) ON CONFLICT DO NOTHING
  `.execute(db);
}
