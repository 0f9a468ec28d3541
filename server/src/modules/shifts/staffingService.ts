import type { Actor, MemberContext } from '../../context.ts';
import type { Page, PageQuery } from '../../db/pagination.ts';
import { groupBy, sumBy } from '../../tables/aggregates.ts';
import type { RequiredSkill, ShiftSummary, Slot } from './schemas.ts';
import {
  selectShiftPage,
  selectSlotStaffing,
  type ShiftFilter,
  type ShiftRow,
  type SlotStaffingRow,
} from './summaryQueries.ts';

type StaffedShift = ShiftRow & ShiftSummary & { slots: Slot[] };

function countSlotsBySkill(slots: Slot[]): RequiredSkill[] {
  const slotsBySkill = groupBy(slots, slot => slot.skill);
  return [...slotsBySkill].map(([skill, group]) => ({ skill, count: group.length }));
}

/** A slot's active assignments never overlap, so it is filled when their durations add up. */
function listSlots({ start, end }: ShiftRow, rows: SlotStaffingRow[]): Slot[] {
  const shiftMs = end.getTime() - start.getTime();
  const slots: Slot[] = [];
  for (const [id, slotRows] of groupBy(rows, row => row.slotId)) {
    const isFilled = sumBy(slotRows, row => row.assignedMs ?? 0) === shiftMs;
    slots.push({ id, skill: slotRows[0].skill, isFilled });
  }
  return slots;
}

function listCrew(rows: SlotStaffingRow[]): ShiftSummary['crew'] {
  const crew = new Map<string, ShiftSummary['crew'][number]>();
  for (const { memberId, displayName } of rows) {
    if (memberId && displayName) crew.set(memberId, { memberId, displayName });
  }
  return [...crew.values()];
}

function addStaffing(shift: ShiftRow, rows: SlotStaffingRow[], actor: Actor): StaffedShift {
  const { blockStart, blockEnd } = shift;
  const slots = listSlots(shift, rows);
  const vacantSlots = slots.filter(slot => !slot.isFilled);
  const crew = listCrew(rows);
  return {
    block: blockStart && blockEnd && { start: blockStart, end: blockEnd },
    slots,
    requiredSkills: countSlotsBySkill(slots),
    missingSkills: countSlotsBySkill(vacantSlots),
    slotCount: slots.length,
    filledCount: slots.length - vacantSlots.length,
    crew,
    isMine: crew.some(({ memberId }) => memberId === actor.id),
    ...shift,
  };
}

export async function findStaffedShifts(
  { db, actor }: MemberContext,
  filter: ShiftFilter,
  page: PageQuery,
): Promise<Page<StaffedShift>> {
  const { items, nextCursor } = await selectShiftPage(db, filter, page);
  const shiftIds = items.map(({ id }) => id);
  const rowsByShift = groupBy(await selectSlotStaffing(db, shiftIds), row => row.shiftId);
  return {
    items: items.map(shift => addStaffing(shift, rowsByShift.get(shift.id) ?? [], actor)),
    nextCursor,
  };
}
