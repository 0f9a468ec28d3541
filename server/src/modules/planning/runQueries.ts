import { sql, type Kysely, type RawBuilder } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { DB } from '../../db/schema.generated.ts';
import type { AssignmentRecord } from '../assignments/service.ts';
import type { PlanningRun, StationPeriod } from './schemas.ts';

function isUndoableIn({ stationId, from, to }: StationPeriod): RawBuilder<boolean> {
  return sql<boolean>`undoable AND station_id = ${stationId} AND from_date <= ${to} AND to_date >= ${from}`;
}

export function insertRun(
  db: Kysely<DB>,
  kind: PlanningRun['kind'],
  { stationId, from, to }: StationPeriod,
): Promise<PlanningRun> {
  return db
    .insertInto('planningRuns')
    .values({ kind, stationId, fromDate: from, toDate: to })
    .returning(['id', 'kind'])
    .executeTakeFirstOrThrow();
}

export function selectRun(
  db: Kysely<DB>,
  id: string,
): Promise<(PlanningRun & StationPeriod) | undefined> {
  return db
    .selectFrom('planningRuns')
    .select(['id', 'kind', 'stationId', 'fromDate as from', 'toDate as to'])
    .where('id', '=', id)
    .executeTakeFirst();
}

export function selectLastRun(
  db: Kysely<DB>,
  period: StationPeriod,
): Promise<PlanningRun | undefined> {
  return db
    .selectFrom('planningRuns')
    .select(['id', 'kind'])
    .where(isUndoableIn(period))
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Returns false when the run was already final. */
export async function updateRunAsFinal(db: Kysely<DB>, id: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('planningRuns')
    .set({ undoable: false })
    .where(eb => eb.and({ id, undoable: true }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function updatePeriodRunsAsFinal(
  db: Kysely<DB>,
  period: StationPeriod,
): Promise<void> {
  await db
    .updateTable('planningRuns')
    .set({ undoable: false })
    .where(isUndoableIn(period))
    .execute();
}

export function selectRunAssignments(db: Kysely<DB>, runId: string): Promise<AssignmentRecord[]> {
  return db.selectFrom('assignments').selectAll().where('planningRunId', '=', runId).execute();
}

/** Keeps the drafts that an officer has edited, or to which one has assigned a member. */
export async function deleteUneditedDrafts(db: Kysely<DB>, planningRunId: string): Promise<void> {
  const drafts = await db
    .selectFrom('shifts')
    .select('id')
    .where(eb => eb.and({ planningRunId, status: 'planned', version: 1 }))
    .where(
      sql<boolean>`NOT EXISTS (
        SELECT FROM assignments WHERE shift_id = shifts.id AND planning_run_id IS NULL
      )`,
    )
    .execute();
  const ids = drafts.map(({ id }) => id);
  await db.deleteFrom('assignments').where(isAnyOf('shiftId', ids)).execute();
  await db.deleteFrom('slots').where(isAnyOf('shiftId', ids)).execute();
  await db.deleteFrom('shifts').where(isAnyOf('id', ids)).execute();
}
