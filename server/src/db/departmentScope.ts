import { sql, type Kysely, type RawBuilder } from 'kysely';
import type { DepartmentContext, Dependencies } from '../context.ts';
import { hasSpareConnection } from './database.ts';
import type { DB } from './schema.generated.ts';
import { runInReadOnlyTransaction, runInTransaction } from './transaction.ts';

interface DepartmentScope<Id = string> {
  departmentId: Id;
  /** The member recorded in audit events. Omitted for jobs. */
  actorId?: Id;
  now: Date;
}

/** Selecting this expression makes `current_instant()` return `now` for the rest of the transaction. */
export function buildClockSetting(now: Date): RawBuilder<string> {
  return sql`set_config('app.now', ${now.toISOString()}, true)`;
}

/** Selecting this expression turns on row-level security for the rest of the transaction. */
export function buildScopeSettings({
  departmentId,
  actorId,
  now,
}: DepartmentScope<string | RawBuilder<string>>): RawBuilder<string> {
  return sql`concat(
    set_config('role', 'tocsin_tenant', true),
    set_config('app.department_id', ${departmentId}::text, true),
    set_config('app.actor_id', ${actorId ?? ''}::text, true),
    ${buildClockSetting(now)}
  )`;
}

export async function applyDepartmentScope(
  transaction: Kysely<DB>,
  scope: DepartmentScope,
): Promise<void> {
  await sql`SELECT ${buildScopeSettings(scope)}`.execute(transaction);
}

/** `db` is a transaction that is already scoped to `department`. */
export function createDepartmentContext(
  { database, ...services }: Dependencies,
  { db, department, now }: Pick<DepartmentContext, 'db' | 'department' | 'now'>,
): DepartmentContext {
  const readInParallel: DepartmentContext['readInParallel'] = read => {
    // Waiting for a connection while holding one could exhaust the pool.
    if (!hasSpareConnection(database)) return read(db);
    return runInReadOnlyTransaction(database, async parallelDb => {
      await applyDepartmentScope(parallelDb, { departmentId: department.id, now });
      return read(parallelDb);
    });
  };
  return { db, department, now, services, readInParallel };
}

export function runInDepartment<Result>(
  dependencies: Dependencies,
  departmentId: string,
  callback: (context: DepartmentContext) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(dependencies.database, async db => {
    const now = dependencies.clock.getNow();
    const department = await db
      .selectFrom('departments')
      .selectAll()
      .select(buildScopeSettings({ departmentId, now }).as('scopeSettings'))
      .where('id', '=', departmentId)
      .executeTakeFirstOrThrow();
    return callback(createDepartmentContext(dependencies, { db, department, now }));
  });
}
