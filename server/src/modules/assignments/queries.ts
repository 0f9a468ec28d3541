import type { Insertable, Kysely, Selectable, Updateable } from 'kysely';
import type { Assignments, DB } from '../../db/schema.generated.ts';

export type AssignmentRecord = Selectable<Assignments>;

export function selectAssignment(
  db: Kysely<DB>,
  id: string,
): Promise<AssignmentRecord | undefined> {
  return db.selectFrom('assignments').selectAll().where('id', '=', id).executeTakeFirst();
}

export function selectShiftAssignments(
  db: Kysely<DB>,
  shiftId: string,
): Promise<AssignmentRecord[]> {
  return db.selectFrom('assignments').selectAll().where('shiftId', '=', shiftId).execute();
}

export function insertAssignment(
  db: Kysely<DB>,
  row: Insertable<Assignments>,
): Promise<AssignmentRecord> {
  return db.insertInto('assignments').values(row).returningAll().executeTakeFirstOrThrow();
}

export function updateAssignmentRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<Assignments>,
): Promise<AssignmentRecord> {
  return db
    .updateTable('assignments')
    .set(row)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
