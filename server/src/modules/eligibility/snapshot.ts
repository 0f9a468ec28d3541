import type { Department, DepartmentContext } from '../../context.ts';
import { addDays, getWeekStart } from '../../time/calendarDate.ts';
import { addMilliseconds, DAY_MS, type TimeRange } from '../../time/duration.ts';
import { resolveDateRange, toCalendarDate } from '../../time/zonedTime.ts';
import { resolveAvailability, type ResolvedAvailability } from '../availability/service.ts';
import { listSkillExpiries, type SkillExpiry } from '../certifications/suspensionService.ts';
import { listLeaveRanges } from '../leaves/periodService.ts';
import type { Member, MemberFilter } from '../members/schemas.ts';
import { findMembers } from '../members/service.ts';
import { selectRanking, selectScheduledAssignments, type ScheduledAssignment } from './queries.ts';

const RANKING_WINDOW_MS = 30 * DAY_MS;

export interface MemberSnapshot extends Member, ResolvedAvailability {
  recentMinutes: number;
  skillExpiries: SkillExpiry[];
  leaves: TimeRange[];
  /** A caller that plans assignments adds them here, so that later evaluations count them. */
  assignments: ScheduledAssignment[];
}

/** Everything that the eligibility rules read, for whole weeks. */
export interface EligibilitySnapshot {
  department: Department;
  weeks: TimeRange[];
  /** In ranking order. */
  members: MemberSnapshot[];
}

function listWeeks(period: TimeRange, { timeZone, weekStartDay }: Department): TimeRange[] {
  const weeks: TimeRange[] = [];
  const lastDate = toCalendarDate(period.end, timeZone);
  let weekStart = getWeekStart(toCalendarDate(period.start, timeZone), weekStartDay);
  while (weekStart <= lastDate) {
    weeks.push(resolveDateRange(weekStart, addDays(weekStart, 6), timeZone));
    weekStart = addDays(weekStart, 7);
  }
  return weeks;
}

/** Loads the members that match `filter`, for any opening inside `period`, in six queries. */
export async function loadEligibilitySnapshot(
  context: DepartmentContext,
  period: TimeRange,
  filter: MemberFilter,
): Promise<EligibilitySnapshot> {
  const { db, department, now } = context;
  const weeks = listWeeks(period, department);
  const wholeWeeks = { start: (weeks[0] ?? period).start, end: (weeks.at(-1) ?? period).end };
  const members = await findMembers(context, filter);
  const ids = members.map(({ id }) => id);

  const availability = await resolveAvailability(context, ids, period);
  const membersById = new Map<string, Omit<MemberSnapshot, 'recentMinutes'>>();
  for (const member of members) {
    const { available = [], unavailable = [] } = availability.get(member.id) ?? {};
    membersById.set(member.id, {
      ...member,
      available,
      unavailable,
      skillExpiries: [],
      leaves: [],
      assignments: [],
    });
  }
  for (const expiry of await listSkillExpiries(context, ids)) {
    membersById.get(expiry.memberId)?.skillExpiries.push(expiry);
  }
  for (const leave of await listLeaveRanges(context, ids, period)) {
    membersById.get(leave.memberId)?.leaves.push(leave);
  }
  for (const assignment of await selectScheduledAssignments(db, ids, wholeWeeks)) {
    membersById.get(assignment.memberId)?.assignments.push(assignment);
  }

  const ranking = await selectRanking(db, ids, addMilliseconds(now, -RANKING_WINDOW_MS));
  return {
    department,
    weeks,
    members: ranking.flatMap(({ id, recentMinutes }) => {
      const member = membersById.get(id);
      return member ? [{ ...member, recentMinutes }] : [];
    }),
  };
}
