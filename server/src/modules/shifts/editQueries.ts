import type { Insertable, Kysely, Updateable } from 'kysely';
import { isAnyOf, NEXT_VERSION } from '../../db/expressions.ts';
import type { DB, Shifts, Slots } from '../../db/schema.generated.ts';
import type { ShiftRecord } from './queries.ts';

export function insertShift(db: Kysely<DB>, row: Insertable<Shifts>): Promise<ShiftRecord> {
  return db.insertInto('shifts').values(row).returningAll().executeTakeFirstOrThrow();
}

export function updateShiftRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<Shifts>,
): Promise<ShiftRecord> {
  return db
    .updateTable('shifts')
    .set({ ...row, version: NEXT_VERSION })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateEndedShiftsAsCompleted(db: Kysely<DB>, now: Date): Promise<{ id: string }[]> {
  const endedShifts = db
    .selectFrom('shifts')
    .select('id')
    .where('status', '=', 'confirmed')
    .where('end', '<=', now)
    .orderBy('id')
    .forNoKeyUpdate();
  return db
    .updateTable('shifts')
    .set({ status: 'completed' })
    .where('id', 'in', endedShifts)
    .returning('id')
    .execute();
}

/** Inserts the rows without an id, and updates the position of the others. */
export async function upsertSlots(db: Kysely<DB>, rows: Insertable<Slots>[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insertInto('slots')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(eb => ({ position: eb.ref('excluded.position') })),
    )
    .execute();
}

export async function updateSlotsAsArchived(db: Kysely<DB>, ids: string[]): Promise<void> {
  await db.updateTable('slots').set({ archived: true }).where(isAnyOf('id', ids)).execute();
}
