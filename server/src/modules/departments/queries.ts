import type { Insertable, Kysely, Updateable } from 'kysely';
import type { Department } from '../../context.ts';
import type { DB, Departments } from '../../db/schema.generated.ts';

export function selectDepartment(db: Kysely<DB>, id: string): Promise<Department> {
  return db.selectFrom('departments').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function insertDepartment(
  db: Kysely<DB>,
  row: Insertable<Departments>,
): Promise<Department> {
  return db.insertInto('departments').values(row).returningAll().executeTakeFirstOrThrow();
}

export function updateDepartmentRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<Departments>,
): Promise<Department> {
  return db
    .updateTable('departments')
    .set({ id, ...row })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
