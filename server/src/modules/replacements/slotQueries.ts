import type { Kysely } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';

export function selectShiftSlots(
  db: Kysely<DB>,
  shiftId: string,
): Promise<{ id: string; skill: string | null }[]> {
  return db
    .selectFrom('slots')
    .select(['id', 'skill'])
    .where(eb => eb.and({ shiftId, archived: false }))
    .orderBy('position')
    .execute();
}
