import type { Kysely } from 'kysely';
import type { DB, ReplacementEventKind } from '../../db/schema.generated.ts';
import type { Evaluation } from '../eligibility/schemas.ts';

export interface EventRecord {
  id: number;
  kind: ReplacementEventKind;
  createdAt: Date;
  actorName: string | null;
  batchNumber: number | null;
  evaluation: Evaluation | null;
}

export function selectEvents(db: Kysely<DB>, requestId: string): Promise<EventRecord[]> {
  return db
    .selectFrom('replacementEvents')
    .leftJoin('members', 'members.id', 'replacementEvents.actorId')
    .selectAll('replacementEvents')
    .select('members.displayName as actorName')
    .where('requestId', '=', requestId)
    .orderBy('replacementEvents.id')
    .$castTo<EventRecord>()
    .execute();
}

/** The event's actor and time are those of the transaction. */
export async function insertEvent(
  db: Kysely<DB>,
  requestId: string,
  kind: ReplacementEventKind,
  { batchNumber, evaluation }: { batchNumber?: number; evaluation?: Evaluation } = {},
): Promise<void> {
  await db
    .insertInto('replacementEvents')
    .values({ requestId, kind, batchNumber, evaluation: evaluation && JSON.stringify(evaluation) })
    .execute();
}
