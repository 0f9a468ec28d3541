import type { Kysely, Selectable } from 'kysely';
import type { DB, Shifts, Slots } from '../../db/schema.generated.ts';

export type ShiftRecord = Selectable<Shifts>;
export type SlotRecord = Selectable<Slots>;

export function selectShift(db: Kysely<DB>, id: string): Promise<ShiftRecord | undefined> {
  return db.selectFrom('shifts').selectAll().where('id', '=', id).executeTakeFirst();
}

export function lockShiftRow(db: Kysely<DB>, id: string): Promise<ShiftRecord | undefined> {
  return db
    .selectFrom('shifts')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function selectSlot(db: Kysely<DB>, id: string): Promise<SlotRecord | undefined> {
  return db
    .selectFrom('slots')
    .selectAll()
    .where('id', '=', id)
    .where('archived', '=', false)
    .executeTakeFirst();
}
