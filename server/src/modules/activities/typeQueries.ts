import type { Kysely } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';
import type { ActivityType, ActivityTypeChanges, NewActivityType } from './typeSchemas.ts';

export function selectActivityTypes(db: Kysely<DB>): Promise<ActivityType[]> {
  return db
    .selectFrom('activityTypes')
    .selectAll()
    .orderBy('isIncident', 'desc')
    .orderBy(eb => eb.fn('normalize_search_text', ['name']))
    .execute();
}

export function selectActivityType(db: Kysely<DB>, id: string): Promise<ActivityType | undefined> {
  return db.selectFrom('activityTypes').selectAll().where('id', '=', id).executeTakeFirst();
}

export function insertActivityType(db: Kysely<DB>, row: NewActivityType): Promise<ActivityType> {
  return db.insertInto('activityTypes').values(row).returningAll().executeTakeFirstOrThrow();
}

export function updateActivityTypeRow(
  db: Kysely<DB>,
  id: string,
  changes: ActivityTypeChanges,
): Promise<ActivityType | undefined> {
  return db
    .updateTable('activityTypes')
    .set({ id, ...changes })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}
