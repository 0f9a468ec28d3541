import type { DepartmentContext, MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { groupBy } from '../../tables/aggregates.ts';
import { addDays } from '../../time/calendarDate.ts';
import type { TimeRange } from '../../time/duration.ts';
import { mergeRanges, subtractRanges } from '../../time/timeRanges.ts';
import { resolveDateRange, toCalendarDate } from '../../time/zonedTime.ts';
import { assertCanManageStation, assertCanViewPrivateRecords } from '../auth/permissions.ts';
import { listLeaveRanges } from '../leaves/periodService.ts';
import { findMembers, getMember } from '../members/service.ts';
import { getStation } from '../stations/service.ts';
import { selectEntries, selectEntryPage, type PeriodFilter } from './queries.ts';
import { resolveEntries, type ResolvedAvailability } from './resolution.ts';
import type {
  Availability,
  AvailabilityGridQuery,
  AvailabilityGridRow,
  AvailabilityListQuery,
} from './schemas.ts';

export type { ResolvedAvailability };

function buildPeriodFilter(memberIds: string[], period: TimeRange, timeZone: string): PeriodFilter {
  return { memberIds, period, minRepeatUntil: addDays(toCalendarDate(period.start, timeZone), -7) };
}

/** The availability of each of `memberIds` inside `period`, from one query. */
export async function resolveAvailability(
  { db, department: { timeZone } }: DepartmentContext,
  memberIds: string[],
  period: TimeRange,
): Promise<Map<string, ResolvedAvailability>> {
  const entriesByMember = new Map<string, Availability[]>(memberIds.map(id => [id, []]));
  for (const entry of await selectEntries(db, buildPeriodFilter(memberIds, period, timeZone))) {
    entriesByMember.get(entry.memberId)?.push(entry);
  }
  return new Map(
    Array.from(entriesByMember, ([id, entries]) => [id, resolveEntries(entries, period, timeZone)]),
  );
}

export async function listAvailability(
  context: MemberContext,
  { memberId, from, to, ...page }: AvailabilityListQuery,
): Promise<Page<Availability>> {
  const member = memberId ? await getMember(context, memberId) : context.actor;
  assertCanViewPrivateRecords(context.actor, member);
  const { timeZone } = context.department;
  const filter = buildPeriodFilter([member.id], resolveDateRange(from, to, timeZone), timeZone);
  return selectEntryPage(context.db, filter, page);
}

export async function getAvailabilityGrid(
  context: MemberContext,
  { stationId, from, to }: AvailabilityGridQuery,
): Promise<AvailabilityGridRow[]> {
  assertCanManageStation(context.actor, (await getStation(context, stationId)).id);
  const members = await findMembers(context, { stationId, active: true });
  const memberIds = members.map(member => member.id);
  const period = resolveDateRange(from, to, context.department.timeZone);
  const availabilityByMember = await resolveAvailability(context, memberIds, period);
  const leavesByMember = groupBy(
    await listLeaveRanges(context, memberIds, period),
    leave => leave.memberId,
  );
  return members.map(member => {
    const { available = [], unavailable = [] } = availabilityByMember.get(member.id) ?? {};
    const leaves = leavesByMember.get(member.id) ?? [];
    return {
      member,
      available: subtractRanges(available, leaves),
      unavailable: mergeRanges([...unavailable, ...leaves]),
    };
  });
}
