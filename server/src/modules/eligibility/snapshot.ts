import type { Department, DepartmentContext } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { groupBy } from '../../tables/aggregates.ts';
import { addDays, getWeekStart } from '../../time/calendarDate.ts';
import { addMilliseconds, DAY_MS, type TimeRange } from '../../time/duration.ts';
import { resolveDateRange, toCalendarDate } from '../../time/zonedTime.ts';
import { resolveAvailability, type ResolvedAvailability } from '../availability/service.ts';
import { listSkillExpiries, type SkillExpiry } from '../certifications/suspensionService.ts';
import { listLeaveRanges } from '../leaves/periodService.ts';
import type { Member, MemberFilter } from '../members/schemas.ts';
import { findMembers } from '../members/service.ts';
import {
  selectRanking,
  selectScheduledAssignments,
  type RankingRow,
  type ScheduledAssignment,
} from './queries.ts';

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

function groupByMember<Item extends { memberId: string }>(items: Item[]): Map<string, Item[]> {
  return groupBy(items, item => item.memberId);
}

/** Loads the members that match `filter`, for any opening inside `period`. */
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
  const [availability, skillExpiries, leaves, assignments, ranking] = await Promise.all([
    resolveAvailability(context, ids, period),
    listSkillExpiries(context, ids).then(groupByMember),
    listLeaveRanges(context, ids, period).then(groupByMember),
    selectScheduledAssignments(db, ids, wholeWeeks).then(groupByMember),
    selectRanking(db, ids, addMilliseconds(now, -RANKING_WINDOW_MS)),
  ]);
  const membersById = new Map(members.map(member => [member.id, member]));

  function toMemberSnapshot({ id, recentMinutes }: RankingRow): MemberSnapshot {
    return {
      recentMinutes,
      available: availability.get(id)?.available ?? [],
      unavailable: availability.get(id)?.unavailable ?? [],
      skillExpiries: skillExpiries.get(id) ?? [],
      leaves: leaves.get(id) ?? [],
      assignments: assignments.get(id) ?? [],
      ...requireFound(membersById.get(id), 'member', id),
    };
  }
  return { department, weeks, members: ranking.map(toMemberSnapshot) };
}
