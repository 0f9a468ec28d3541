import type { Actor, MemberContext } from '../../context.ts';
import { SUMMARY_ROW_COUNT, type Page } from '../../db/pagination.ts';
import { requireFound } from '../../http/errors.ts';
import { convertMinutesToHours, getElapsedMinutes } from '../../time/duration.ts';
import { resolveDateRange } from '../../time/zonedTime.ts';
import { addBlockRanges } from '../assignments/blockService.ts';
import { listVisibleAssignments } from '../assignments/readService.ts';
import { OFFICER_ROLES } from '../auth/permissions.ts';
import type { Shift, ShiftListQuery, ShiftSummary, UpcomingShifts } from './schemas.ts';
import { findStaffedShifts } from './staffingService.ts';

function canViewDrafts(actor: Actor): boolean {
  return OFFICER_ROLES.includes(actor.role);
}

export function listShifts(
  context: MemberContext,
  { from, to, stationId, memberId, ...page }: ShiftListQuery,
): Promise<Page<ShiftSummary>> {
  const { actor, department } = context;
  const startsWithin = resolveDateRange(from, to, department.timeZone);
  const filter = { stationId, memberId, startsWithin, includesDrafts: canViewDrafts(actor) };
  return findStaffedShifts(context, filter, page);
}

export async function getShiftDetail(context: MemberContext, id: string): Promise<Shift> {
  const filter = { id, includesDrafts: canViewDrafts(context.actor) };
  const { items } = await findStaffedShifts(context, filter, { limit: 1 });
  const shift = requireFound(items[0], 'shift', id);
  return {
    ...shift,
    durationHours: convertMinutesToHours(getElapsedMinutes(shift)),
    assignments: await addBlockRanges(context, shift, await listVisibleAssignments(context, shift)),
  };
}

/** The member's next published shifts at any station, including one in progress. A block counts once. */
export async function getUpcomingShifts(
  context: MemberContext,
  memberId: string,
): Promise<UpcomingShifts> {
  const filter = { memberId, endsAfter: context.now, includesDrafts: false };
  const { items } = await findStaffedShifts(context, filter, { limit: SUMMARY_ROW_COUNT });
  return { totalCount: items[0]?.totalCount ?? 0, items };
}
