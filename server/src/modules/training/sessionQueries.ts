import {
  sql,
  type Insertable,
  type Kysely,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import { selectPage, type Page } from '../../db/pagination.ts';
import type { DB, TrainingSessions } from '../../db/schema.generated.ts';
import type { TimeRange } from '../../time/duration.ts';
import type { SessionListQuery, TrainingSession } from './sessionSchemas.ts';

function buildSessionQuery(
  db: Kysely<DB>,
): SelectQueryBuilder<DB, 'trainingSessions', TrainingSession> {
  return db
    .selectFrom('trainingSessions')
    .selectAll()
    .select([
      sql<string>`(SELECT name FROM courses WHERE courses.id = course_id)`.as('courseName'),
      sql<number>`(
        SELECT count(*) FROM training_records WHERE sheet_id = training_sessions.id AND NOT deleted
      )`.as('attendeeCount'),
    ]);
}

export function selectSession(db: Kysely<DB>, id: string): Promise<TrainingSession | undefined> {
  return buildSessionQuery(db).where('id', '=', id).executeTakeFirst();
}

export function selectSessionPage(
  db: Kysely<DB>,
  period: TimeRange,
  { stationId, order = 'asc', ...page }: SessionListQuery,
): Promise<Page<TrainingSession>> {
  let query = buildSessionQuery(db)
    .where('start', '>=', period.start)
    .where('start', '<', period.end)
    .orderBy('start', order)
    .orderBy('id');
  if (stationId) {
    query = query.where(eb => eb('stationId', '=', stationId).or('stationId', 'is', null));
  }
  return selectPage(query, page);
}

export function insertSession(
  db: Kysely<DB>,
  row: Insertable<TrainingSessions>,
): Promise<{ id: string }> {
  return db.insertInto('trainingSessions').values(row).returning('id').executeTakeFirstOrThrow();
}

export async function updateSessionRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<TrainingSessions>,
): Promise<void> {
  await db.updateTable('trainingSessions').set(row).where('id', '=', id).execute();
}

export async function deleteSessionRow(db: Kysely<DB>, id: string): Promise<void> {
  await db.deleteFrom('trainingSessions').where('id', '=', id).execute();
}
