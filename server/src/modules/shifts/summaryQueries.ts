import { sql, type Kysely, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import { selectPage, TOTAL_COUNT, type Page, type PageQuery } from '../../db/pagination.ts';
import type { DB } from '../../db/schema.generated.ts';
import { addMilliseconds, type TimeRange } from '../../time/duration.ts';
import type { ShiftRecord } from './queries.ts';
import { MAX_ELAPSED_SHIFT_MS } from './shiftTimes.ts';

/** The block's bounds are null for a shift outside any block. */
export interface ShiftRow extends ShiftRecord {
  teamName: string | null;
  blockStart: Date | null;
  blockEnd: Date | null;
  totalCount: number;
}

/** A slot with one of its active assignments. The last three fields are null for an empty slot. */
export interface SlotStaffingRow {
  shiftId: string;
  slotId: string;
  skill: string | null;
  memberId: string | null;
  displayName: string | null;
  assignedMs: number | null;
}

export interface ShiftFilter {
  includesDrafts: boolean;
  id?: string;
  stationId?: string;
  memberId?: string;
  startsWithin?: TimeRange;
  endsAfter?: Date;
}

function aggregateBlock(aggregate: RawBuilder<unknown>): RawBuilder<Date | null> {
  return sql`CASE WHEN block_id IS NOT NULL THEN (
    SELECT ${aggregate} FROM shifts AS segment
    WHERE segment.block_id = shifts.block_id AND segment.status <> 'cancelled'
  ) END`;
}

/** True when the member also holds the block's previous segment, and it ends after `endsAfter`. */
function continuesOwnSegment(memberId: string, endsAfter: Date): RawBuilder<boolean> {
  return sql`(block_id IS NOT NULL AND start > ${endsAfter} AND EXISTS (
    SELECT FROM shifts AS previous JOIN assignments ON shift_id = previous.id
    WHERE previous.block_id = shifts.block_id AND assignments."end" = shifts.start
      AND member_id = ${memberId} AND assignments.status = 'assigned'
  ))`;
}

/** A bound on `start`, which lets PostgreSQL use an index. */
function canEndAfter(instant: Date): RawBuilder<boolean> {
  return sql`start > ${addMilliseconds(instant, -MAX_ELAPSED_SHIFT_MS)}`;
}

function buildShiftQuery(
  db: Kysely<DB>,
  filter: ShiftFilter,
): SelectQueryBuilder<DB, 'shifts', object> {
  const { includesDrafts, id, stationId, memberId, startsWithin, endsAfter } = filter;
  let query = db.selectFrom('shifts');
  if (!includesDrafts) query = query.where('status', '<>', 'planned');
  if (id) query = query.where('id', '=', id);
  if (stationId) query = query.where('stationId', '=', stationId);
  if (startsWithin) {
    query = query.where('start', '>=', startsWithin.start).where('start', '<', startsWithin.end);
  }
  if (endsAfter) query = query.where(canEndAfter(endsAfter)).where('end', '>', endsAfter);
  if (memberId) {
    let assignments = db
      .selectFrom('assignments')
      .where('memberId', '=', memberId)
      .where('status', 'in', ['assigned', 'worked']);
    if (endsAfter) assignments = assignments.where(canEndAfter(endsAfter));
    // With IN and a small limit, PostgreSQL would probe every shift in start order instead.
    query = query.where(sql<boolean>`id = ANY(ARRAY${assignments.select('shiftId')})`);
  }
  if (memberId && endsAfter)
    query = query.where(eb => eb.not(continuesOwnSegment(memberId, endsAfter)));
  return query;
}

export function selectShiftPage(
  db: Kysely<DB>,
  filter: ShiftFilter,
  page: PageQuery,
): Promise<Page<ShiftRow>> {
  const query = buildShiftQuery(db, filter)
    .selectAll()
    .select([
      sql<string | null>`(SELECT name FROM teams WHERE teams.id = team_id)`.as('teamName'),
      aggregateBlock(sql`min(start)`).as('blockStart'),
      aggregateBlock(sql`max("end")`).as('blockEnd'),
      TOTAL_COUNT,
    ])
    .orderBy('start')
    .orderBy(sql`(SELECT name FROM stations WHERE stations.id = station_id)`)
    .orderBy('id');
  return selectPage(query, page);
}

export function selectSlotStaffing(db: Kysely<DB>, shiftIds: string[]): Promise<SlotStaffingRow[]> {
  return db
    .selectFrom('slots')
    .leftJoin('assignments', join =>
      join
        .onRef('assignments.slotId', '=', 'slots.id')
        // Redundant, but lets PostgreSQL read the assignments in one index scan.
        .on(isAnyOf('assignments.shiftId', shiftIds))
        .on('assignments.status', 'in', ['assigned', 'worked']),
    )
    .leftJoin('members', 'members.id', 'assignments.memberId')
    .select([
      'slots.shiftId',
      'slots.id as slotId',
      'slots.skill',
      'assignments.memberId',
      'members.displayName',
      sql<number | null>`round(date_part('epoch', "end" - start) * 1000)`.as('assignedMs'),
    ])
    .where(isAnyOf('slots.shiftId', shiftIds))
    .where('slots.archived', '=', false)
    .orderBy('slots.position')
    .execute();
}
