import type { DepartmentContext } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import {
  lockShiftRow,
  selectShift,
  selectSlot,
  type ShiftRecord,
  type SlotRecord,
} from './queries.ts';

export type { ShiftRecord, SlotRecord };

export async function getShift({ db }: DepartmentContext, id: string): Promise<ShiftRecord> {
  return requireFound(await selectShift(db, id), 'shift', id);
}

/** Serializes changes to a shift, its slots and its assignments. Lock order: shift, request, member. */
export async function lockShift({ db }: DepartmentContext, id: string): Promise<ShiftRecord> {
  return requireFound(await lockShiftRow(db, id), 'shift', id);
}

export async function getSlot({ db }: DepartmentContext, id: string): Promise<SlotRecord> {
  return requireFound(await selectSlot(db, id), 'slot', id);
}
