import { sql, type Kysely } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { DB, ShiftType } from '../../db/schema.generated.ts';
import { addMilliseconds, type TimeRange } from '../../time/duration.ts';
import { MAX_ELAPSED_SHIFT_MS } from '../shifts/shiftTimes.ts';

export interface RankingRow {
  id: string;
  recentMinutes: number;
}

export interface ScheduledAssignment extends TimeRange {
  id: string;
  memberId: string;
  type: ShiftType;
  overrideMinutes: number | null;
}

/** `memberIds` in ranking order, with the minutes that each has worked from `since`. */
export function selectRanking(
  db: Kysely<DB>,
  memberIds: string[],
  since: Date,
): Promise<RankingRow[]> {
  return db
    .selectFrom('members')
    .leftJoin('ranks', 'ranks.id', 'members.rankId')
    .select([
      'members.id',
      sql<number>`(
        SELECT coalesce(sum(worked_minutes), 0) FROM assignments
        WHERE member_id = members.id AND start >= ${since}
      )`.as('recentMinutes'),
    ])
    .where(isAnyOf('members.id', memberIds))
    .orderBy('recentMinutes')
    .orderBy('ranks.level', order => order.desc().nullsLast())
    .orderBy('members.rankDate')
    .orderBy('members.hireDate')
    .orderBy('members.id')
    .execute();
}

export function selectScheduledAssignments(
  db: Kysely<DB>,
  memberIds: string[],
  period: TimeRange,
): Promise<ScheduledAssignment[]> {
  return db
    .selectFrom('assignments')
    .select(['id', 'memberId', 'start', 'end', 'overrideMinutes'])
    .select(sql<ShiftType>`(SELECT type FROM shifts WHERE id = assignments.shift_id)`.as('type'))
    .where(isAnyOf('memberId', memberIds))
    .where('status', 'in', ['assigned', 'worked'])
    .where('start', '>', addMilliseconds(period.start, -MAX_ELAPSED_SHIFT_MS))
    .where('start', '<', period.end)
    .where('end', '>', period.start)
    .execute();
}
