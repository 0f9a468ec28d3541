import type { Insertable, Kysely } from 'kysely';
import { isAnyOf, NEXT_VERSION } from '../../db/expressions.ts';
import type { Assignments, DB, Shifts, Slots } from '../../db/schema.generated.ts';
import { isInBlockOf } from '../../db/shiftBlocks.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import type { TimeRange } from '../../time/duration.ts';
import type { AssignmentRecord } from '../assignments/service.ts';
import type { ShiftRecord, SlotRecord } from '../shifts/service.ts';

export async function lockStationRow(db: Kysely<DB>, id: string): Promise<void> {
  await db.selectFrom('stations').select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

/** The shifts that start in `period` and the rest of their blocks, except cancelled ones. */
export async function selectPeriodShifts(
  db: Kysely<DB>,
  stationId: string,
  period: TimeRange,
): Promise<ShiftRecord[]> {
  const query = db.selectFrom('shifts').where('status', '<>', 'cancelled');
  const startingShifts = await query
    .select('id')
    .where('stationId', '=', stationId)
    .where('start', '>=', period.start)
    .where('start', '<', period.end)
    .execute();
  const ids = startingShifts.map(({ id }) => id);
  return query.selectAll().where(isInBlockOf('id', ids)).orderBy('start').orderBy('id').execute();
}

/** Includes moved and cancelled shifts. */
export function selectTemplateUses(
  db: Kysely<DB>,
  templateIds: string[],
  dates: CalendarDate[],
): Promise<Pick<ShiftRecord, 'templateId' | 'templateDate' | 'teamId'>[]> {
  return db
    .selectFrom('shifts')
    .select(['templateId', 'templateDate', 'teamId'])
    .where(isAnyOf('templateId', templateIds))
    .where(isAnyOf('templateDate', dates))
    .execute();
}

export function selectSlots(db: Kysely<DB>, shiftIds: string[]): Promise<SlotRecord[]> {
  return db
    .selectFrom('slots')
    .selectAll()
    .where(isAnyOf('shiftId', shiftIds))
    .where('archived', '=', false)
    .orderBy('position')
    .execute();
}

export function selectCrews(
  db: Kysely<DB>,
  shiftIds: string[],
): Promise<Pick<AssignmentRecord, 'slotId' | 'memberId' | 'start' | 'end'>[]> {
  return db
    .selectFrom('assignments')
    .select(['slotId', 'memberId', 'start', 'end'])
    .where(isAnyOf('shiftId', shiftIds))
    .where('status', 'in', ['assigned', 'worked'])
    .execute();
}

export async function insertShifts(
  db: Kysely<DB>,
  shifts: Insertable<Shifts>[],
  slots: Insertable<Slots>[],
): Promise<ShiftRecord[]> {
  const records = await db.insertInto('shifts').values(shifts).returningAll().execute();
  if (slots.length > 0) await db.insertInto('slots').values(slots).execute();
  return records;
}

export async function insertAssignments(
  db: Kysely<DB>,
  rows: Insertable<Assignments>[],
): Promise<AssignmentRecord[]> {
  if (rows.length === 0) return [];
  return db.insertInto('assignments').values(rows).returningAll().execute();
}

export async function updateShiftsAsConfirmed(db: Kysely<DB>, ids: string[]): Promise<void> {
  await db
    .updateTable('shifts')
    .set({ status: 'confirmed', version: NEXT_VERSION })
    .where(isAnyOf('id', ids))
    .execute();
}
