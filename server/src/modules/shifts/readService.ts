import type { Actor, MemberContext } from '../../context.ts';
import { SUMMARY_ROW_COUNT, type Page } from '../../db/pagination.ts';
import { requireFound } from '../../http/errors.ts';
import { convertMinutesToHours, getElapsedMinutes } from '../../time/duration.ts';
import { resolveDateRange } from '../../time/zonedTime.ts';
import { addBlockRanges } from '../assignments/blockService.ts';
import { listVisibleAssignments } from '../assignments/readService.ts';
import { OFFICER_ROLES } from '../auth/permissions.ts';
import type {
  RequiredSkill,
  Shift,
  ShiftListQuery,
  ShiftSummary,
  Slot,
  UpcomingShifts,
} from './schemas.ts';
import { findStaffedShifts, type StaffedShift } from './staffingService.ts';

function canViewDrafts(actor: Actor): boolean {
  return OFFICER_ROLES.includes(actor.role);
}

function countSlotsBySkill(slots: Slot[]): RequiredSkill[] {
  const counts = new Map<string | null, number>();
  for (const { skill } of slots) counts.set(skill, (counts.get(skill) ?? 0) + 1);
  return [...counts].map(([skill, count]) => ({ skill, count }));
}

function toShiftSummary(shift: StaffedShift, actor: Actor): ShiftSummary {
  const { slots } = shift;
  const vacantSlots = slots.filter(slot => !slot.isFilled);
  return {
    requiredSkills: countSlotsBySkill(slots),
    missingSkills: countSlotsBySkill(vacantSlots),
    slotCount: slots.length,
    filledCount: slots.length - vacantSlots.length,
    isMine: shift.crew.some(({ memberId }) => memberId === actor.id),
    ...shift,
  };
}

export async function listShifts(
  context: MemberContext,
  { from, to, stationId, memberId, ...page }: ShiftListQuery,
): Promise<Page<ShiftSummary>> {
  const { actor, department } = context;
  const startsWithin = resolveDateRange(from, to, department.timeZone);
  const filter = { stationId, memberId, startsWithin, includesDrafts: canViewDrafts(actor) };
  const { items, nextCursor } = await findStaffedShifts(context, filter, page);
  return { items: items.map(shift => toShiftSummary(shift, actor)), nextCursor };
}

export async function getShiftDetail(context: MemberContext, id: string): Promise<Shift> {
  const { actor } = context;
  const filter = { id, includesDrafts: canViewDrafts(actor) };
  const { items } = await findStaffedShifts(context, filter, { limit: 1 });
  const shift = requireFound(items[0], 'shift', id);
  return {
    ...toShiftSummary(shift, actor),
    durationHours: convertMinutesToHours(getElapsedMinutes(shift)),
    slots: shift.slots,
    assignments: await addBlockRanges(context, shift, await listVisibleAssignments(context, shift)),
  };
}

/** The member's next published shifts at any station, including one in progress. A block counts once. */
export async function getUpcomingShifts(
  context: MemberContext,
  memberId: string,
): Promise<UpcomingShifts> {
  const { actor, now } = context;
  const filter = { memberId, endsAfter: now, includesDrafts: false };
  const { items } = await findStaffedShifts(context, filter, { limit: SUMMARY_ROW_COUNT });
  return {
    totalCount: items[0]?.totalCount ?? 0,
    items: items.map(shift => toShiftSummary(shift, actor)),
  };
}
