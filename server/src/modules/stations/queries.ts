import type { Kysely } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';
import type { NewStation, Station, StationChanges } from './schemas.ts';

export function selectStations(db: Kysely<DB>): Promise<Station[]> {
  return db.selectFrom('stations').selectAll().execute();
}

export function selectStation(db: Kysely<DB>, id: string): Promise<Station | undefined> {
  return db.selectFrom('stations').selectAll().where('id', '=', id).executeTakeFirst();
}

export function insertStation(db: Kysely<DB>, row: NewStation): Promise<Station> {
  return db.insertInto('stations').values(row).returningAll().executeTakeFirstOrThrow();
}

export function updateStationRow(
  db: Kysely<DB>,
  id: string,
  row: StationChanges,
): Promise<Station> {
  return db
    .updateTable('stations')
    .set(row)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
