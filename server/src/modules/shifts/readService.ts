import type { Actor, MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { requireFound } from '../../http/errors.ts';
import { convertMinutesToHours, getElapsedMinutes } from '../../time/duration.ts';
import { resolveDateRange } from '../../time/zonedTime.ts';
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
import { countShifts, selectStaffedShifts, type StaffedShiftRecord } from './summaryQueries.ts';

const UPCOMING_SHIFT_LIMIT = 5;

function canViewDrafts(actor: Actor): boolean {
  return OFFICER_ROLES.includes(actor.role);
}

function countSlotsBySkill(slots: Slot[]): RequiredSkill[] {
  const counts = new Map<string | null, number>();
  for (const { skill } of slots) counts.set(skill, (counts.get(skill) ?? 0) + 1);
  return [...counts].map(([skill, count]) => ({ skill, count }));
}

function toShiftSummary({ slots, ...shift }: StaffedShiftRecord, actor: Actor): ShiftSummary {
  const vacantSlots = slots.filter(slot => !slot.isFilled);
  return {
    ...shift,
    requiredSkills: countSlotsBySkill(slots),
    missingSkills: countSlotsBySkill(vacantSlots),
    slotCount: slots.length,
    filledCount: slots.length - vacantSlots.length,
    isMine: shift.crew.some(({ memberId }) => memberId === actor.id),
  };
}

export async function listShifts(
  { db, actor, department }: MemberContext,
  { from, to, stationId, memberId, ...page }: ShiftListQuery,
): Promise<Page<ShiftSummary>> {
  const startsWithin = resolveDateRange(from, to, department.timeZone);
  const filter = { stationId, memberId, startsWithin, includesDrafts: canViewDrafts(actor) };
  const { items, nextCursor } = await selectStaffedShifts(db, filter, page);
  return { items: items.map(shift => toShiftSummary(shift, actor)), nextCursor };
}

export async function getShiftDetail(context: MemberContext, id: string): Promise<Shift> {
  const { db, actor } = context;
  const filter = { id, includesDrafts: canViewDrafts(actor) };
  const { items } = await selectStaffedShifts(db, filter, { limit: 1 });
  const shift = requireFound(items[0], 'shift', id);
  return {
    ...toShiftSummary(shift, actor),
    durationHours: convertMinutesToHours(getElapsedMinutes(shift)),
    slots: shift.slots,
    assignments: await listVisibleAssignments(context, shift),
  };
}

/** The member's next published shifts at any station, including one in progress. */
export async function getUpcomingShifts(
  { db, actor, now }: MemberContext,
  memberId: string,
): Promise<UpcomingShifts> {
  const filter = { memberId, endsAfter: now, includesDrafts: false };
  const { items, nextCursor } = await selectStaffedShifts(db, filter, {
    limit: UPCOMING_SHIFT_LIMIT,
  });
  return {
    totalCount: nextCursor === null ? items.length : await countShifts(db, filter),
    items: items.map(shift => toShiftSummary(shift, actor)),
  };
}
