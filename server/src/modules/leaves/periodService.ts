import type { DepartmentContext } from '../../context.ts';
import type { TimeRange } from '../../time/duration.ts';
import { clipRange, rangesOverlap } from '../../time/timeRanges.ts';
import { resolveDateRange, toCalendarDate } from '../../time/zonedTime.ts';
import { selectApprovedLeaves } from './queries.ts';

/** The parts of `period` during which one of `memberIds` is on approved leave. */
export async function listLeaveRanges(
  { db, department: { timeZone } }: DepartmentContext,
  memberIds: string[],
  period: TimeRange,
): Promise<(TimeRange & { memberId: string })[]> {
  const leaves = await selectApprovedLeaves(db, memberIds, toCalendarDate(period.start, timeZone));
  return leaves.flatMap(({ memberId, startsOn, endsOn }) => {
    const range = resolveDateRange(startsOn, endsOn, timeZone);
    return rangesOverlap(range, period) ? [{ memberId, ...clipRange(range, period) }] : [];
  });
}
