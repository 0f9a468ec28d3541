import type { DepartmentContext } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import {
  lockShiftRows,
  selectShift,
  selectSlot,
  type ShiftRecord,
  type SlotRecord,
} from './queries.ts';

export type { ShiftRecord, SlotRecord };

export async function getShift({ db }: DepartmentContext, id: string): Promise<ShiftRecord> {
  return requireFound(await selectShift(db, id), 'shift', id);
}

/** Locks and returns the shifts of `ids`, and the other segments of their on-call blocks. */
export function lockShifts({ db }: DepartmentContext, ids: string[]): Promise<ShiftRecord[]> {
  return lockShiftRows(db, ids);
}

/** Serializes changes to a shift, its slots and its assignments. Lock order: shift, request, member. */
export async function lockShift(context: DepartmentContext, id: string): Promise<ShiftRecord> {
  const shift = (await lockShifts(context, [id])).find(segment => segment.id === id);
  return requireFound(shift, 'shift', id);
}

export async function getSlot({ db }: DepartmentContext, id: string): Promise<SlotRecord> {
  return requireFound(await selectSlot(db, id), 'slot', id);
}
