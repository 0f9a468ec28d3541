import { sql, type Kysely } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';
import type { TimeRange } from '../../time/duration.ts';
import type { AssignmentRecord } from './queries.ts';
import { ASSIGNMENT_TOTAL_COLUMNS, type AssignmentTotals } from './totals.ts';

export interface DetailedAssignmentRecord extends AssignmentRecord {
  displayName: string;
  rank: string | null;
  skill: string | null;
  memberStationIds: string[];
}

export function selectDetailedAssignments(
  db: Kysely<DB>,
  shiftId: string,
): Promise<DetailedAssignmentRecord[]> {
  return db
    .selectFrom('assignments')
    .innerJoin('slots', 'slots.id', 'assignments.slotId')
    .innerJoin('members', 'members.id', 'assignments.memberId')
    .leftJoin('ranks', 'ranks.id', 'members.rankId')
    .selectAll('assignments')
    .select([
      'members.displayName',
      'ranks.name as rank',
      'slots.skill',
      sql<string[]>`to_json(ARRAY(
        SELECT station_id FROM member_stations WHERE member_id = members.id
      ))`.as('memberStationIds'),
    ])
    .where('assignments.shiftId', '=', shiftId)
    .orderBy('slots.position')
    .orderBy('assignments.start')
    .orderBy('assignments.createdAt')
    .execute();
}

/** Totals the member's assignments that start in `period`. */
export async function selectAssignmentTotals(
  db: Kysely<DB>,
  memberId: string,
  period: TimeRange,
): Promise<AssignmentTotals[]> {
  const { rows } = await sql<AssignmentTotals>`
    SELECT ${ASSIGNMENT_TOTAL_COLUMNS} FROM assignments JOIN shifts ON shifts.id = shift_id
    WHERE member_id = ${memberId}
      AND assignments.start >= ${period.start} AND assignments.start < ${period.end}
  `.execute(db);
  return rows;
}
