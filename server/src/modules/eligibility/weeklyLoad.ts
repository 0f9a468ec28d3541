import type { ShiftType } from '../../db/schema.generated.ts';
import { getElapsedMinutes, type TimeRange } from '../../time/duration.ts';
import { clipRange, rangesOverlap } from '../../time/timeRanges.ts';
import type { EligibilitySnapshot, MemberSnapshot } from './snapshot.ts';

interface Duty extends TimeRange {
  type: ShiftType;
  overrideMinutes?: number | null;
}

export interface WeeklyLoad {
  scheduledMinutes: number;
  addedMinutes: number;
}

/** One entry per week that `added` overlaps. Only minutes that count toward the limit are summed. */
export function listWeeklyLoads(
  { department, weeks }: EligibilitySnapshot,
  member: MemberSnapshot,
  added: Duty,
): WeeklyLoad[] {
  function countMinutes(duty: Duty, week: TimeRange): number {
    const isCounted = duty.type === 'shift' || department.onCallCountsTowardLimit;
    if (!isCounted || !rangesOverlap(duty, week)) return 0;
    const elapsedMinutes = getElapsedMinutes(duty);
    const fractionInWeek = getElapsedMinutes(clipRange(duty, week)) / elapsedMinutes;
    return Math.round((duty.overrideMinutes ?? elapsedMinutes) * fractionInWeek);
  }

  return weeks
    .filter(week => rangesOverlap(added, week))
    .map(week => ({
      scheduledMinutes: member.assignments.reduce((sum, duty) => sum + countMinutes(duty, week), 0),
      addedMinutes: countMinutes(added, week),
    }));
}

export function getTotalMinutes({ scheduledMinutes, addedMinutes }: WeeklyLoad): number {
  return scheduledMinutes + addedMinutes;
}
