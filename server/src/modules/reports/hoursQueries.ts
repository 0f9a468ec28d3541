import { sql, type Kysely, type RawBuilder } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import { isInMemberScope, isVisibleMember, type MemberScope } from '../../db/memberScope.ts';
import type { DB, ShiftType } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import type { TimeRange } from '../../time/duration.ts';
import { ASSIGNMENT_TOTAL_COLUMNS, type AssignmentTotals } from '../assignments/totals.ts';

/** The totals of one member, or of one bucket. */
type AssignmentGroup = AssignmentTotals & {
  memberId: string | null;
  bucketIndex: number | null;
};

interface HoursMember {
  id: string;
  displayName: string;
  rank: string | null;
  trainingHours: number;
}

interface ReportedAssignment extends TimeRange {
  id: string;
  shiftId: string;
  stationName: string;
  type: ShiftType;
  status: 'worked' | 'absent';
  workedMinutes: number;
}

/** For assignments, `stationId` selects the shifts of that station, whoever worked them. */
type HoursScope = MemberScope & { memberId?: string };

function buildAssignmentSource(
  { actor, stationId, memberId }: HoursScope,
  period: TimeRange,
): RawBuilder<unknown> {
  return sql`assignments JOIN shifts ON shifts.id = shift_id
    WHERE assignments.status IN ('worked', 'absent')
      AND assignments.start >= ${period.start} AND assignments.start < ${period.end}
      AND shifts."end" > ${period.start} AND shifts.start < ${period.end}
      AND ${stationId ? sql`station_id = ${stationId}` : sql`true`}
      AND ${memberId ? sql`member_id = ${memberId}` : sql`true`}
      AND ${isVisibleMember('memberId', actor)}`;
}

export async function selectMemberAssignments(
  db: Kysely<DB>,
  scope: HoursScope,
  period: TimeRange,
): Promise<ReportedAssignment[]> {
  const { rows } = await sql<ReportedAssignment>`
    SELECT assignments.*, type, (SELECT name FROM stations WHERE id = station_id) AS station_name
    FROM ${buildAssignmentSource(scope, period)}
    ORDER BY assignments.start
  `.execute(db);
  return rows;
}

export async function selectAssignmentGroups(
  db: Kysely<DB>,
  scope: HoursScope,
  period: TimeRange,
  bucketStarts: Date[],
): Promise<AssignmentGroup[]> {
  const { rows } = await sql<AssignmentGroup>`
    SELECT member_id,
      width_bucket(assignments.start, ${bucketStarts}::timestamptz[]) - 1 AS bucket_index,
      ${ASSIGNMENT_TOTAL_COLUMNS}
    FROM ${buildAssignmentSource(scope, period)}
    GROUP BY GROUPING SETS (member_id, bucket_index)
  `.execute(db);
  return rows;
}

/** The members of `scope` who are active or trained in the period, and those of `assignedIds`. */
export function selectHoursMembers(
  db: Kysely<DB>,
  scope: HoursScope,
  { from, to }: { from: CalendarDate; to: CalendarDate },
  assignedIds: string[],
): Promise<HoursMember[]> {
  const training = db
    .selectFrom('trainingRecords')
    .select(['memberId', sql<number>`sum(hours)`.as('hours')])
    .where('completedOn', '>=', from)
    .where('completedOn', '<=', to)
    .where('deleted', '=', false)
    .groupBy('memberId');
  return db
    .selectFrom('members')
    .leftJoin('ranks', 'ranks.id', 'members.rankId')
    .leftJoin(training.as('training'), 'training.memberId', 'members.id')
    .select([
      'members.id',
      'displayName',
      'ranks.name as rank',
      sql<number>`coalesce(hours, 0)`.as('trainingHours'),
    ])
    .where(
      sql<boolean>`(
      ((active OR hours > 0) AND ${isInMemberScope(scope)}) OR ${isAnyOf('members.id', assignedIds)}
    )`,
    )
    .where(eb => eb.and({ 'members.id': scope.memberId }))
    .orderBy('searchText')
    .execute();
}
