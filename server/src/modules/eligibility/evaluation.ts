import type { ShiftType } from '../../db/schema.generated.ts';
import { addDays, type CalendarDate } from '../../time/calendarDate.ts';
import { convertMinutesToHours, type TimeRange } from '../../time/duration.ts';
import { isRangeCovered, rangesOverlap } from '../../time/timeRanges.ts';
import { getWallClockMinutes, toCalendarDate } from '../../time/zonedTime.ts';
import type { Evaluation, ExclusionReason, WeekProjection } from './schemas.ts';
import type { EligibilitySnapshot, MemberSnapshot } from './snapshot.ts';
import { getTotalMinutes, listWeeklyLoads } from './weeklyLoad.ts';

/** A time range of one slot that needs a member. */
export interface Opening extends TimeRange {
  /** Null accepts the members of every station. */
  stationId: string | null;
  skill: string | null;
  type: ShiftType;
}

export interface MemberEvaluation {
  /** Empty when the member is eligible. */
  reasons: ExclusionReason[];
  /** Of the weeks that the opening overlaps, the one with the greatest total. */
  week: WeekProjection;
}

function isAvailable(member: MemberSnapshot, opening: Opening): boolean {
  return member.employment === 'part_time'
    ? isRangeCovered(opening, member.available)
    : !member.unavailable.some(range => rangesOverlap(range, opening));
}

/** The opening's date or, for an on-call block, the date on which its last 24-hour segment starts. */
function getLastStartDate(opening: Opening, timeZone: string): CalendarDate {
  const segmentCount = Math.ceil(getWallClockMinutes(opening, timeZone) / (24 * 60));
  return addDays(toCalendarDate(opening.start, timeZone), Math.max(segmentCount - 1, 0));
}

function isSkillSuspended(member: MemberSnapshot, opening: Opening, timeZone: string): boolean {
  return member.skillExpiries.some(
    ({ skill, validThrough }) =>
      skill === opening.skill && validThrough < getLastStartDate(opening, timeZone),
  );
}

/** The only definition of eligibility. `opening` must be inside the snapshot's period. */
export function evaluateMember(
  snapshot: EligibilitySnapshot,
  member: MemberSnapshot,
  opening: Opening,
): MemberEvaluation {
  const { timeZone, maxWeeklyHours } = snapshot.department;
  const { stationId, skill } = opening;
  const load = listWeeklyLoads(snapshot, member, opening).reduce((greatest, other) =>
    getTotalMinutes(other) > getTotalMinutes(greatest) ? other : greatest,
  );

  const reasons: ExclusionReason[] = [];
  if (!member.active) reasons.push('inactive');
  if (stationId !== null && !member.stationIds.includes(stationId)) reasons.push('other_station');
  if (skill !== null && !member.skills.includes(skill)) reasons.push('missing_skill');
  else if (isSkillSuspended(member, opening, timeZone)) reasons.push('expired_certification');
  if (member.leaves.some(leave => rangesOverlap(leave, opening))) reasons.push('on_leave');
  else if (!isAvailable(member, opening)) reasons.push('unavailable');
  if (member.assignments.some(other => rangesOverlap(other, opening))) reasons.push('overlap');
  if (load.addedMinutes > 0 && getTotalMinutes(load) > maxWeeklyHours * 60) {
    reasons.push('weekly_limit');
  }

  return {
    reasons,
    week: {
      scheduledHours: convertMinutesToHours(load.scheduledMinutes),
      addedHours: convertMinutesToHours(load.addedMinutes),
    },
  };
}

/** The eligible members in ranking order, and the reasons for each other member. */
export function evaluateCandidates(snapshot: EligibilitySnapshot, opening: Opening): Evaluation {
  const { eligible, excluded }: Evaluation = { eligible: [], excluded: [] };
  for (const member of snapshot.members) {
    const { id: memberId, displayName, rank, stationIds } = member;
    const { reasons, week } = evaluateMember(snapshot, member, opening);
    if (reasons.length > 0) {
      excluded.push({ memberId, displayName, rank, stationIds, reasons });
    } else {
      eligible.push({
        memberId,
        displayName,
        rank,
        stationIds,
        position: eligible.length + 1,
        recentHours: convertMinutesToHours(member.recentMinutes),
        weeklyHours: week.scheduledHours,
      });
    }
  }
  return { eligible, excluded };
}
