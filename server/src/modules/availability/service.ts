import type { DepartmentContext, MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { addDays } from '../../time/calendarDate.ts';
import type { TimeRange } from '../../time/duration.ts';
import { resolveDateRange, toCalendarDate } from '../../time/zonedTime.ts';
import { assertCanViewPrivateRecords } from '../auth/permissions.ts';
import { getMember } from '../members/service.ts';
import { selectEntries, selectEntryPage, type PeriodFilter } from './queries.ts';
import { resolveEntries, type ResolvedAvailability } from './resolution.ts';
import type { Availability, AvailabilityListQuery } from './schemas.ts';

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
