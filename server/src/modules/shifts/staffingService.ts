import type { DepartmentContext } from '../../context.ts';
import type { Page, PageQuery } from '../../db/pagination.ts';
import { groupBy } from '../../tables/aggregates.ts';
import type { ShiftSummary, Slot } from './schemas.ts';
import type { ShiftRecord } from './service.ts';
import {
  selectShiftPage,
  selectSlotStaffing,
  type ShiftFilter,
  type ShiftRow,
  type SlotStaffingRow,
} from './summaryQueries.ts';

export type StaffedShift = ShiftRecord &
  Pick<ShiftSummary, 'crew' | 'teamName' | 'block'> & { slots: Slot[]; totalCount: number };

/** A slot's active assignments never overlap, so it is filled when their durations add up. */
function addStaffing(shift: ShiftRow, rows: SlotStaffingRow[]): StaffedShift {
  const shiftMs = shift.end.getTime() - shift.start.getTime();
  const assignedMsBySlot = new Map<string, number>();
  const slots = new Map<string, Slot>();
  const crew = new Map<string, StaffedShift['crew'][number]>();
  for (const { slotId: id, skill, memberId, displayName, assignedMs } of rows) {
    const totalMs = (assignedMsBySlot.get(id) ?? 0) + (assignedMs ?? 0);
    assignedMsBySlot.set(id, totalMs);
    slots.set(id, { id, skill, isFilled: totalMs === shiftMs });
    if (memberId && displayName) crew.set(memberId, { memberId, displayName });
  }
  const { blockStart, blockEnd } = shift;
  const block = blockStart && blockEnd && { start: blockStart, end: blockEnd };
  return { block, slots: [...slots.values()], crew: [...crew.values()], ...shift };
}

export async function findStaffedShifts(
  { db }: DepartmentContext,
  filter: ShiftFilter,
  page: PageQuery,
): Promise<Page<StaffedShift>> {
  const { items, nextCursor } = await selectShiftPage(db, filter, page);
  const shiftIds = items.map(({ id }) => id);
  const rowsByShift = groupBy(await selectSlotStaffing(db, shiftIds), row => row.shiftId);
  return {
    items: items.map(shift => addStaffing(shift, rowsByShift.get(shift.id) ?? [])),
    nextCursor,
  };
}
