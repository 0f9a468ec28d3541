import type { Kysely } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';
import type { LiveClaims } from './liveToken.ts';

export async function hasActiveSession(
  db: Kysely<DB>,
  { memberId, sessionId }: LiveClaims,
): Promise<boolean> {
  const session = await db
    .selectFrom('sessions')
    .innerJoin('members', 'members.accountId', 'sessions.accountId')
    .select('sessions.id')
    .where('sessions.id', '=', sessionId)
    .where('members.id', '=', memberId)
    .where('members.active', '=', true)
    .executeTakeFirst();
  return session !== undefined;
}
