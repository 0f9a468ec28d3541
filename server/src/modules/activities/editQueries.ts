import type { Insertable, Kysely, Selectable, Updateable } from 'kysely';
import type { Actor } from '../../context.ts';
import { isAnyOf, NEXT_VERSION } from '../../db/expressions.ts';
import { isInMemberScope } from '../../db/memberScope.ts';
import type { Activities, DB } from '../../db/schema.generated.ts';

export function lockActivityRow(
  db: Kysely<DB>,
  id: string,
): Promise<Selectable<Activities> | undefined> {
  return db
    .selectFrom('activities')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

export function insertActivity(
  db: Kysely<DB>,
  row: Insertable<Activities>,
): Promise<{ id: string }> {
  return db.insertInto('activities').values(row).returning('id').executeTakeFirstOrThrow();
}

export async function updateActivityRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<Activities>,
): Promise<void> {
  await db
    .updateTable('activities')
    .set({ ...row, version: NEXT_VERSION })
    .where('id', '=', id)
    .execute();
}

export async function deleteActivityRow(db: Kysely<DB>, id: string): Promise<void> {
  await db.deleteFrom('activities').where('id', '=', id).execute();
}

/** Keeps the attendees whom `actor` does not manage. */
export async function replaceAttendees(
  db: Kysely<DB>,
  actor: Actor,
  activityId: string,
  memberIds: string[],
): Promise<void> {
  await db
    .deleteFrom('activityAttendees')
    .where('activityId', '=', activityId)
    .where(
      'memberId',
      'in',
      db.selectFrom('members').select('id').where(isInMemberScope({ actor })),
    )
    .where(eb => eb.not(isAnyOf('memberId', memberIds)))
    .execute();
  if (memberIds.length === 0) return;
  await db
    .insertInto('activityAttendees')
    .values(memberIds.map(memberId => ({ activityId, memberId })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
