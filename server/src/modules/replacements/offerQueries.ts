import { sql, type Kysely } from 'kysely';
import type { DB, OfferAnswer } from '../../db/schema.generated.ts';
import type { Candidate } from '../eligibility/schemas.ts';
import { OFFERED_ALERT } from './alertKinds.ts';
import type { ReplacementOffer } from './schemas.ts';

/** An offer is received when a device acknowledges its alert, whose key is the batch number. */
export function selectOffers(db: Kysely<DB>, requestId: string): Promise<ReplacementOffer[]> {
  return db
    .selectFrom('replacementOffers')
    .innerJoin('members', 'members.id', 'replacementOffers.memberId')
    .selectAll('replacementOffers')
    .select([
      'members.displayName',
      sql<string[]>`to_json(ARRAY(
        SELECT station_id FROM member_stations WHERE member_id = members.id
      ))`.as('stationIds'),
      sql<Date | null>`(
        SELECT acknowledged_at FROM alerts
        WHERE ref_id = request_id AND kind = ${OFFERED_ALERT.name} AND member_id = members.id
          AND deduplication_key = batch_number::text
      )`.as('receivedAt'),
    ])
    .where('requestId', '=', requestId)
    .orderBy('batchNumber')
    .orderBy('position')
    .execute();
}

export async function insertOffers(
  db: Kysely<DB>,
  batch: { requestId: string; batchNumber: number },
  candidates: Candidate[],
): Promise<void> {
  const rows = candidates.map(({ memberId, position, recentHours, weeklyHours, rank }) => ({
    ...batch,
    memberId,
    position,
    recentHours,
    weeklyHours,
    rank,
  }));
  await db.insertInto('replacementOffers').values(rows).execute();
}

export async function updateOfferAnswer(
  db: Kysely<DB>,
  { requestId, memberId }: { requestId: string; memberId: string },
  answer: OfferAnswer,
): Promise<void> {
  await db
    .updateTable('replacementOffers')
    .set({ answer, answeredAt: sql`current_instant()` })
    .where(eb => eb.and({ requestId, memberId, withdrawn: false }))
    .execute();
}

/** Withdraws one member's offer, or all the request's offers. */
export async function updateOffersAsWithdrawn(
  db: Kysely<DB>,
  filter: { requestId: string; memberId?: string },
): Promise<void> {
  await db
    .updateTable('replacementOffers')
    .set({ withdrawn: true })
    .where(eb => eb.and(filter))
    .execute();
}
