import type { ShiftType } from '../../db/schema.generated.ts';
import { getElapsedMinutes, type TimeRange } from '../../time/duration.ts';
import { mergeRanges, rangesOverlap } from '../../time/timeRanges.ts';
import { getWallClockMinutes } from '../../time/zonedTime.ts';
import { evaluateMember, type Opening } from '../eligibility/evaluation.ts';
import type { EligibilitySnapshot, MemberSnapshot } from '../eligibility/snapshot.ts';
import type { RosterReason } from './schemas.ts';

const MAX_CONSECUTIVE_STATION_MINUTES = 24 * 60;
const PLANNED_ASSIGNMENT_ID = 'planned';

/** Wall-clock time, so that a 24-hour shift can be filled when the clocks go back. */
function exceedsConsecutiveHours(
  member: MemberSnapshot,
  opening: Opening,
  timeZone: string,
): boolean {
  const isAdjacent = ({ start, end }: TimeRange): boolean =>
    end.getTime() === opening.start.getTime() || start.getTime() === opening.end.getTime();
  if (opening.type !== 'shift' || !member.assignments.some(isAdjacent)) return false;
  const stationDuties = member.assignments.filter(({ type }) => type === 'shift');
  return mergeRanges([...stationDuties, opening]).some(
    range =>
      rangesOverlap(range, opening) &&
      getWallClockMinutes(range, timeZone) > MAX_CONSECUTIVE_STATION_MINUTES,
  );
}

/** The first rule that keeps generation from giving `opening` to `member`. */
export function findRosterReason(
  snapshot: EligibilitySnapshot,
  member: MemberSnapshot,
  opening: Opening,
): RosterReason | undefined {
  const [reason] = evaluateMember(snapshot, member, opening).reasons;
  if (reason) return reason;
  const { timeZone } = snapshot.department;
  return exceedsConsecutiveHours(member, opening, timeZone) ? 'consecutive_hours' : undefined;
}

/** Makes later evaluations of `member` count `opening`. */
export function addPlannedAssignment(member: MemberSnapshot, { start, end, type }: Opening): void {
  const id = PLANNED_ASSIGNMENT_ID;
  member.assignments.push({ id, memberId: member.id, start, end, overrideMinutes: null, type });
}

export function removePlannedAssignment(member: MemberSnapshot, opening: Opening): void {
  member.assignments = member.assignments.filter(other => !rangesOverlap(other, opening));
}

/** Sums the assignments that start in `period`. */
export function sumScheduledMinutes(
  member: MemberSnapshot,
  type: ShiftType,
  period: TimeRange,
): number {
  let minutes = 0;
  for (const assignment of member.assignments) {
    const startMs = assignment.start.getTime();
    const isInPeriod = startMs >= period.start.getTime() && startMs < period.end.getTime();
    if (isInPeriod && assignment.type === type) minutes += getElapsedMinutes(assignment);
  }
  return minutes;
}
