import { sql, type Kysely, type SelectQueryBuilder } from 'kysely';
import { selectPage, type Page, type PageQuery } from '../../db/pagination.ts';
import type { DB } from '../../db/schema.generated.ts';
import { addMilliseconds, type TimeRange } from '../../time/duration.ts';
import type { ShiftRecord } from './queries.ts';
import type { ShiftSummary, Slot } from './schemas.ts';
import { MAX_ELAPSED_SHIFT_MS } from './shiftTimes.ts';

export type StaffedShiftRecord = ShiftRecord & Pick<ShiftSummary, 'crew'> & { slots: Slot[] };

interface ShiftFilter {
  includesDrafts: boolean;
  id?: string;
  stationId?: string;
  memberId?: string;
  startsWithin?: TimeRange;
  endsAfter?: Date;
}

/** A slot's active assignments never overlap, so it is filled when their durations add up. */
const slotsExpression = sql<Slot[]>`to_json(ARRAY(
  SELECT json_build_object('id', slots.id, 'skill', slots.skill, 'is_filled', (
    SELECT coalesce(sum(assignments."end" - assignments.start) = shifts."end" - shifts.start, false)
    FROM assignments
    WHERE assignments.shift_id = slots.shift_id AND assignments.slot_id = slots.id
      AND assignments.status IN ('assigned', 'worked')
  ))
  FROM slots WHERE slots.shift_id = shifts.id AND NOT slots.archived ORDER BY slots.position
))`;

const crewExpression = sql<ShiftSummary['crew']>`to_json(ARRAY(
  SELECT json_build_object(
    'member_id', member_id,
    'display_name', (SELECT display_name FROM members WHERE members.id = member_id)
  )
  FROM assignments JOIN slots ON slots.shift_id = shifts.id AND slots.id = assignments.slot_id
  WHERE assignments.shift_id = shifts.id AND assignments.status IN ('assigned', 'worked')
  GROUP BY member_id ORDER BY min(slots.position)
))`;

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
  if (endsAfter) {
    const earliestStart = addMilliseconds(endsAfter, -MAX_ELAPSED_SHIFT_MS);
    query = query.where('start', '>', earliestStart).where('end', '>', endsAfter);
  }
  if (memberId) {
    const assignments = db
      .selectFrom('assignments')
      .where('memberId', '=', memberId)
      .where('status', 'in', ['assigned', 'worked']);
    query = query.where('id', 'in', assignments.select('shiftId'));
  }
  return query;
}

export function selectStaffedShifts(
  db: Kysely<DB>,
  filter: ShiftFilter,
  page: PageQuery,
): Promise<Page<StaffedShiftRecord>> {
  const query = buildShiftQuery(db, filter)
    .selectAll()
    .select([slotsExpression.as('slots'), crewExpression.as('crew')])
    .orderBy('start')
    .orderBy(sql`(SELECT name FROM stations WHERE stations.id = station_id)`)
    .orderBy('id');
  return selectPage(query, page);
}

export async function countShifts(db: Kysely<DB>, filter: ShiftFilter): Promise<number> {
  const { count } = await buildShiftQuery(db, filter)
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
