import type { Kysely, Selectable } from 'kysely';
import type { DB, Shifts, Slots } from '../../db/schema.generated.ts';
import { isInBlockOf } from '../../db/shiftBlocks.ts';

export type ShiftRecord = Selectable<Shifts>;
export type SlotRecord = Selectable<Slots>;

export function selectShift(db: Kysely<DB>, id: string): Promise<ShiftRecord | undefined> {
  return db.selectFrom('shifts').selectAll().where('id', '=', id).executeTakeFirst();
}

export function lockShiftRows(db: Kysely<DB>, ids: string[]): Promise<ShiftRecord[]> {
  return db
    .selectFrom('shifts')
    .selectAll()
    .where(isInBlockOf('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function selectSlot(db: Kysely<DB>, id: string): Promise<SlotRecord | undefined> {
  return db
    .selectFrom('slots')
    .selectAll()
    .where('id', '=', id)
    .where('archived', '=', false)
    .executeTakeFirst();
}
