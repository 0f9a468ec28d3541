import type { Kysely } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';

export function selectFeed(
  db: Kysely<DB>,
  memberId: string,
): Promise<{ createdAt: Date } | undefined> {
  return db
    .selectFrom('calendarFeeds')
    .select('createdAt')
    .where('memberId', '=', memberId)
    .executeTakeFirst();
}

/** Runs outside a department scope: the token is what identifies the department. */
export function selectFeedOwner(
  db: Kysely<DB>,
  tokenHash: string,
): Promise<{ departmentId: string; memberId: string } | undefined> {
  return db
    .selectFrom('calendarFeeds')
    .innerJoin('members', 'members.id', 'calendarFeeds.memberId')
    .select(['members.departmentId', 'memberId'])
    .where('tokenHash', '=', tokenHash)
    .where('active', '=', true)
    .executeTakeFirst();
}

export async function upsertFeed(
  db: Kysely<DB>,
  row: { memberId: string; tokenHash: string; createdAt: Date },
): Promise<void> {
  await db
    .insertInto('calendarFeeds')
    .values(row)
    .onConflict(conflict => conflict.column('memberId').doUpdateSet(row))
    .execute();
}

export async function deleteFeed(db: Kysely<DB>, memberId: string): Promise<void> {
  await db.deleteFrom('calendarFeeds').where('memberId', '=', memberId).execute();
}
