import { sql, type Kysely } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { DB, ShiftStatus, ShiftType } from '../../db/schema.generated.ts';
import type { TimeRange } from '../../time/duration.ts';
import type { AssignmentRecord } from '../assignments/service.ts';

export interface DutyAssignment extends AssignmentRecord {
  /** The on-call block, or the shift when it is in none. */
  groupId: string;
  stationId: string;
  type: ShiftType;
  shiftName: string | null;
  shiftStatus: ShiftStatus;
  skill: string | null;
  memberName: string;
}

export interface DutyFilter {
  memberIds: string[];
  /** Keeps the duties that overlap it. */
  period: TimeRange;
  /** Omits the assignments that start earlier, even inside a block. */
  startsAfter: Date;
  includesDrafts?: boolean;
}

/** In order of start time. `period` does not filter segments, so that no block is truncated. */
export function selectDutyAssignments(
  db: Kysely<DB>,
  { memberIds, period, startsAfter, includesDrafts }: DutyFilter,
): Promise<DutyAssignment[]> {
  const overlapsPeriod = sql<boolean>`(shifts.start < ${period.end} AND shifts.end > ${period.start})`;
  return db
    .selectFrom('assignments')
    .innerJoin('shifts', 'shifts.id', 'assignments.shiftId')
    .innerJoin('slots', 'slots.id', 'assignments.slotId')
    .innerJoin('members', 'members.id', 'assignments.memberId')
    .selectAll('assignments')
    .select(['stationId', 'type', 'skill', 'shifts.name as shiftName'])
    .select(['shifts.status as shiftStatus', 'members.displayName as memberName'])
    .select(eb => eb.fn.coalesce('shifts.blockId', 'shifts.id').as('groupId'))
    .where(isAnyOf('memberId', memberIds))
    .where('assignments.status', 'in', ['assigned', 'worked'])
    .where('assignments.start', '>', startsAfter)
    .where(eb => eb.or([overlapsPeriod, eb('shifts.blockId', 'is not', null)]))
    .$if(!includesDrafts, query => query.where('shifts.status', '<>', 'planned'))
    .orderBy('assignments.start')
    .orderBy('members.searchText')
    .execute();
}
