import type { Insertable, Kysely } from 'kysely';
import type { DB, PpeEvents } from '../../db/schema.generated.ts';
import type { PpeEvent } from './eventSchemas.ts';

export function selectEvents(db: Kysely<DB>, itemId: string): Promise<PpeEvent[]> {
  return db
    .selectFrom('ppeEvents')
    .leftJoin('members', 'members.id', 'ppeEvents.memberId')
    .selectAll('ppeEvents')
    .select('members.displayName as memberName')
    .where('itemId', '=', itemId)
    .orderBy('date', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .execute();
}

export async function insertEvent(db: Kysely<DB>, row: Insertable<PpeEvents>): Promise<void> {
  await db.insertInto('ppeEvents').values(row).execute();
}

export function deleteCleaningRow(
  db: Kysely<DB>,
  id: string,
): Promise<{ itemId: string } | undefined> {
  return db
    .deleteFrom('ppeEvents')
    .where('id', '=', id)
    .where('type', '=', 'cleaned')
    .returning('itemId')
    .executeTakeFirst();
}
