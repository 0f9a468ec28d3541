import type { Kysely } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { DB } from '../../db/schema.generated.ts';
import type { TimeRange } from '../../time/duration.ts';
import type { ShiftRecord } from '../shifts/service.ts';
import type { AssignmentRecord } from './queries.ts';

/** A time range of one slot, inside its shift. */
export interface SlotPart extends TimeRange {
  shiftId: string;
  slotId: string;
}

/** The slots at the position of `slotId`, in the block's segments that have the shift's status. */
export function selectLinkedSlots(
  db: Kysely<DB>,
  { blockId, status }: ShiftRecord,
  slotId: string,
): Promise<SlotPart[]> {
  return db
    .selectFrom('shifts')
    .innerJoin('slots', 'slots.shiftId', 'shifts.id')
    .select(['shiftId', 'slots.id as slotId', 'start', 'end'])
    .where(eb => eb.and({ blockId, status, archived: false }))
    .where('position', '=', db.selectFrom('slots').select('position').where('id', '=', slotId))
    .orderBy('start')
    .execute();
}

export function selectActiveSlotAssignments(
  db: Kysely<DB>,
  slots: SlotPart[],
): Promise<AssignmentRecord[]> {
  const shiftIds = slots.map(({ shiftId }) => shiftId);
  const slotIds = slots.map(({ slotId }) => slotId);
  return db
    .selectFrom('assignments')
    .selectAll()
    .where(isAnyOf('shiftId', shiftIds))
    .where(isAnyOf('slotId', slotIds))
    .where('status', 'in', ['assigned', 'worked'])
    .orderBy('start')
    .execute();
}

export function selectBlockAssignments(
  db: Kysely<DB>,
  blockId: string,
): Promise<AssignmentRecord[]> {
  return db
    .selectFrom('assignments')
    .selectAll()
    .where('shiftId', 'in', db.selectFrom('shifts').select('id').where('blockId', '=', blockId))
    .where('status', '=', 'assigned')
    .execute();
}
