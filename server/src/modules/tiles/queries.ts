import { sql, type Insertable, type Kysely } from 'kysely';
import type { DB, StreetMaps } from '../../db/schema.generated.ts';
import type { Extent } from './roadImport.ts';
import type { StreetMap } from './schemas.ts';

/** A department has at most one. */
export function selectStreetMaps(db: Kysely<DB>): Promise<StreetMap[]> {
  return db.selectFrom('streetMaps').selectAll().execute();
}

export function insertStreetMap(db: Kysely<DB>, row: Insertable<StreetMaps>): Promise<StreetMap> {
  return db.insertInto('streetMaps').values(row).returningAll().executeTakeFirstOrThrow();
}

export function deleteStreetMapRow(
  db: Kysely<DB>,
  id: string,
): Promise<{ id: string } | undefined> {
  return db.deleteFrom('streetMaps').where('id', '=', id).returning('id').executeTakeFirst();
}

export async function insertRoads(
  db: Kysely<DB>,
  streetMapId: string,
  roadsJson: string,
): Promise<void> {
  await sql`
    INSERT INTO roads (street_map_id, name, road_class, points, min_x, min_y, max_x, max_y)
    SELECT ${streetMapId}, road.* FROM json_to_recordset(${roadsJson}) AS road(
      name text, "roadClass" road_class, points json,
      "minX" float8, "minY" float8, "maxX" float8, "maxY" float8
    )
  `.execute(db);
}

/** The JSON text of the `Road[]` whose bounding boxes intersect `extent`, or undefined if none does. */
export async function selectRoadsJson(
  db: Kysely<DB>,
  streetMapId: string,
  { minX, minY, maxX, maxY }: Extent,
): Promise<string | undefined> {
  const { roadsJson } = await db
    .selectFrom('roads')
    .select(
      sql<string | null>`json_agg(
        json_build_object('name', name, 'roadClass', road_class, 'points', points)
      )::text`.as('roadsJson'),
    )
    .where('streetMapId', '=', streetMapId)
    .where('minX', '<=', maxX)
    .where('maxX', '>=', minX)
    .where('minY', '<=', maxY)
    .where('maxY', '>=', minY)
    .executeTakeFirstOrThrow();
  return roadsJson ?? undefined;
}
