import { sql, type Kysely } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';
import type { TimeRange } from '../../time/duration.ts';
import type { AssignmentRecord } from './queries.ts';

export interface DetailedAssignmentRecord extends AssignmentRecord {
  displayName: string;
  rank: string | null;
  skill: string | null;
  memberStationIds: string[];
}

interface MinuteTotals {
  stationMinutes: number;
  onCallMinutes: number;
  workedCount: number;
  absentCount: number;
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
export function selectMinuteTotals(
  db: Kysely<DB>,
  memberId: string,
  period: TimeRange,
): Promise<MinuteTotals> {
  return db
    .selectFrom('assignments')
    .innerJoin('shifts', 'shifts.id', 'assignments.shiftId')
    .select([
      sql<number>`coalesce(sum(worked_minutes) FILTER (WHERE type = 'shift'), 0)`.as(
        'stationMinutes',
      ),
      sql<number>`coalesce(sum(worked_minutes) FILTER (WHERE type = 'on_call'), 0)`.as(
        'onCallMinutes',
      ),
      sql<number>`count(*) FILTER (WHERE assignments.status = 'worked')`.as('workedCount'),
      sql<number>`count(*) FILTER (WHERE assignments.status = 'absent')`.as('absentCount'),
    ])
    .where('memberId', '=', memberId)
    .where('assignments.start', '>=', period.start)
    .where('assignments.start', '<', period.end)
    .executeTakeFirstOrThrow();
}
