import { sql, type Kysely } from 'kysely';
import type { DepartmentContext, Dependencies } from '../context.ts';
import type { DB } from './schema.generated.ts';

interface DepartmentScope {
  departmentId: string;
  /** The member recorded in audit events. Omitted for jobs. */
  actorId?: string;
  now: Date;
}

/** Turns on row-level security for the rest of the transaction. */
export async function applyDepartmentScope(
  transaction: Kysely<DB>,
  { departmentId, actorId = '', now }: DepartmentScope,
): Promise<void> {
  await sql`
    SELECT set_config('role', 'tocsin_tenant', true),
           set_config('app.department_id', ${departmentId}, true),
           set_config('app.actor_id', ${actorId}, true),
           set_config('app.now', ${now.toISOString()}, true)
  `.execute(transaction);
}

export function runInDepartment<Result>(
  { database, clock, ...services }: Dependencies,
  departmentId: string,
  callback: (context: DepartmentContext) => Promise<Result>,
): Promise<Result> {
  return database.db.transaction().execute(async db => {
    const now = clock.getNow();
    await applyDepartmentScope(db, { departmentId, now });
    const department = await db.selectFrom('departments').selectAll().executeTakeFirstOrThrow();
    return callback({ db, department, now, services });
  });
}
