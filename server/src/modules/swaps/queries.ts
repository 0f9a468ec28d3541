import { sql, type Insertable, type Kysely, type RawBuilder } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import { selectPage, type Page, type PageQuery } from '../../db/pagination.ts';
import type { DB, Swaps, SwapStatus } from '../../db/schema.generated.ts';
import type { DutySummary } from '../duties/schemas.ts';
import type { NewSwap, SwapRecord } from './schemas.ts';

export interface SwapFilter {
  id?: string;
  isPending?: true;
  assignmentIds?: NewSwap;
  /** Keeps the swaps of `memberId`, and those that involve one of `stationIds`. */
  audience?: { memberId: string; stationIds: string[] };
}

const hasPendingStatus = sql<boolean>`swaps.status IN ('proposed', 'awaiting_approval')`;

/** True while both duties are still on the schedule as proposed, and neither has started. */
const isCurrent = sql<boolean>`(
  SELECT count(*) = 2
  FROM (VALUES
    (offered_assignment_id, offered_start, offered_end),
    (requested_assignment_id, requested_start, requested_end)
  ) AS proposed (id, start, "end")
  JOIN assignments AS first_segment USING (id, start)
  WHERE first_segment.status = 'assigned' AND proposed.start > current_instant()
    AND (first_segment."end" = proposed."end" OR EXISTS (
      SELECT FROM assignments AS last_segment
      WHERE last_segment.member_id = first_segment.member_id AND last_segment.status = 'assigned'
        AND last_segment.start >= proposed.start AND last_segment."end" = proposed."end"
    ))
)`;

/** An outdated swap reads as expired before the job stores that status. */
const effectiveStatus = sql<SwapStatus>`
  CASE WHEN ${hasPendingStatus} AND NOT ${isCurrent} THEN 'expired' ELSE swaps.status END
`;

function buildDutyJson(alias: string): RawBuilder<Omit<DutySummary, 'start' | 'end'>> {
  const assignment = sql.table(alias);
  return sql`(
    SELECT json_build_object(
      'id', ${assignment}.id, 'shift_id', shifts.id, 'station_id', station_id, 'type', type,
      'skill', skill, 'member_id', members.id, 'member_name', display_name
    )
    FROM shifts, slots, members
    WHERE shifts.id = ${assignment}.shift_id
      AND slots.id = ${assignment}.slot_id
      AND members.id = ${assignment}.member_id
  )`;
}

/** In order of the earlier duty. */
export async function selectSwapPage(
  db: Kysely<DB>,
  { id, isPending, assignmentIds, audience }: SwapFilter,
  page: PageQuery,
): Promise<Page<SwapRecord>> {
  let query = db
    .selectFrom('swaps')
    .innerJoin('assignments as offered', 'offered.id', 'offeredAssignmentId')
    .innerJoin('assignments as requested', 'requested.id', 'requestedAssignmentId')
    .select(['swaps.id', 'swaps.createdAt', effectiveStatus.as('status')])
    .select(['offeredStart', 'offeredEnd', buildDutyJson('offered').as('offeredDuty')])
    .select(['requestedStart', 'requestedEnd', buildDutyJson('requested').as('requestedDuty')])
    .orderBy(sql`least(offered_start, requested_start)`)
    .orderBy('swaps.id');
  if (id) query = query.where('swaps.id', '=', id);
  if (isPending) query = query.where(hasPendingStatus).where(isCurrent);
  if (assignmentIds) query = query.where(eb => eb.and(assignmentIds));
  if (audience) {
    query = query.where(sql<boolean>`(
      ${audience.memberId} IN (offered.member_id, requested.member_id) OR EXISTS (
        SELECT FROM shifts WHERE id IN (offered.shift_id, requested.shift_id)
          AND ${isAnyOf('stationId', audience.stationIds)}
      )
    )`);
  }

  const { items, nextCursor } = await selectPage(query, page);
  return {
    items: items.map(row => ({
      ...row,
      offered: { ...row.offeredDuty, start: row.offeredStart, end: row.offeredEnd },
      requested: { ...row.requestedDuty, start: row.requestedStart, end: row.requestedEnd },
    })),
    nextCursor,
  };
}

export async function selectSwap(
  db: Kysely<DB>,
  filter: SwapFilter,
): Promise<SwapRecord | undefined> {
  return (await selectSwapPage(db, filter, { limit: 1 })).items[0];
}

export function insertSwap(db: Kysely<DB>, row: Insertable<Swaps>): Promise<{ id: string }> {
  return db.insertInto('swaps').values(row).returning('id').executeTakeFirstOrThrow();
}

export async function updateSwapStatus(
  db: Kysely<DB>,
  id: string,
  status: SwapStatus,
): Promise<void> {
  await db.updateTable('swaps').set({ status }).where('id', '=', id).execute();
}

export function updateOutdatedSwapsAsExpired(db: Kysely<DB>): Promise<{ id: string }[]> {
  return db
    .updateTable('swaps')
    .set({ status: 'expired' })
    .where(hasPendingStatus)
    .where(eb => eb.not(isCurrent))
    .returning('id')
    .execute();
}
