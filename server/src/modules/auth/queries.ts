import { sql, type Insertable, type Kysely, type Selectable } from 'kysely';
import type { Actor, Department, Session } from '../../context.ts';
import { buildScopeSettings } from '../../db/departmentScope.ts';
import type { DB, Sessions, SignInCodes } from '../../db/schema.generated.ts';

export async function upsertSignInCode(
  db: Kysely<DB>,
  row: Insertable<SignInCodes>,
): Promise<void> {
  await db
    .insertInto('signInCodes')
    .values(row)
    .onConflict(conflict => conflict.column('email').doUpdateSet(row))
    .execute();
}

export function incrementAttemptCount(
  db: Kysely<DB>,
  email: string,
): Promise<Selectable<SignInCodes> | undefined> {
  return db
    .updateTable('signInCodes')
    .set(eb => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .returningAll()
    .executeTakeFirst();
}

/** True for exactly one caller that presents the matching `codeHash`. */
export async function consumeSignInCode(
  db: Kysely<DB>,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const result = await db
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

export function upsertAccount(db: Kysely<DB>, email: string, now: Date): Promise<{ id: string }> {
  return db
    .insertInto('accounts')
    .values({ email, createdAt: now })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function insertSession(db: Kysely<DB>, row: Insertable<Sessions>): Promise<{ id: string }> {
  return db.insertInto('sessions').values(row).returning('id').executeTakeFirstOrThrow();
}

export function selectSession(
  db: Kysely<DB>,
  id: string,
): Promise<(Session & Selectable<Sessions>) | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .selectAll('sessions')
    .select('accounts.email')
    .where('sessions.id', '=', id)
    .executeTakeFirst();
}

export function selectSessions(db: Kysely<DB>, accountId: string): Promise<Selectable<Sessions>[]> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('accountId', '=', accountId)
    .orderBy('refreshedAt', 'desc')
    .execute();
}

export async function advanceSessionGeneration(
  db: Kysely<DB>,
  id: string,
  generation: number,
  now: Date,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ generation, refreshedAt: now })
    .where('id', '=', id)
    .where('generation', '<', generation)
    .execute();
}

export async function deleteSession(db: Kysely<DB>, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export async function deleteExpiredRows(
  db: Kysely<DB>,
  now: Date,
  oldestRefresh: Date,
): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<', now).execute();
  await db.deleteFrom('sessions').where('refreshedAt', '<', oldestRefresh).execute();
  await db.deleteFrom('rateLimits').where('expire', '<', now.getTime()).execute();
}

/**
 * Returns the session's active memberships, or only that of `departmentId`. To save a round trip it
 * also scopes `transaction` to the row that it returns, so a caller that gets several must abort.
 */
export async function applyMembershipScope(
  transaction: Kysely<DB>,
  { sessionId, departmentId, now }: { sessionId: string; departmentId?: string; now: Date },
): Promise<(Department & { actor: Actor })[]> {
  const scope = {
    departmentId: sql<string>`departments.id`,
    actorId: sql<string>`members.id`,
    now,
  };
  const { rows } = await sql<Department & { actor: Actor }>`
    SELECT departments.*, ${buildScopeSettings(scope)} AS scope_settings, json_build_object(
      'id', members.id, 'displayName', members.display_name,
      'role', members.role, 'language', members.language,
      'stationIds', ARRAY(SELECT station_id FROM member_stations WHERE member_id = members.id)
    ) AS actor
    FROM sessions
    JOIN members USING (account_id)
    JOIN departments ON departments.id = members.department_id
    WHERE sessions.id = ${sessionId} AND members.active
      AND ${departmentId ? sql`departments.id::text = ${departmentId}` : sql`true`}
  `.execute(transaction);
  return rows;
}
