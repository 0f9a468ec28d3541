import { sql, type Kysely } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import type { TimeRange } from '../../time/duration.ts';
import type { PayPeriod, PaySettings } from './schemas.ts';

export type ResolvedPeriod = PayPeriod & TimeRange;

export function selectPaySettings(db: Kysely<DB>): Promise<PaySettings> {
  return db.selectFrom('paySettings').selectAll().executeTakeFirstOrThrow();
}

export async function upsertPaySettings(db: Kysely<DB>, settings: PaySettings): Promise<void> {
  await db
    .insertInto('paySettings')
    .values(settings)
    .onConflict(conflict => conflict.column('departmentId').doUpdateSet(settings))
    .execute();
}

export function selectLockedPeriods(db: Kysely<DB>): Promise<ResolvedPeriod[]> {
  return db
    .selectFrom('payPeriodLocks')
    .select(['firstDate as from', 'lastDate as to', 'start', 'end', 'lockedAt'])
    .execute();
}

/** Waits for the transactions that are writing hours, and blocks new ones until the commit. */
export async function blockHoursWrites(db: Kysely<DB>): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(get_hours_lock_key(current_department_id()))`.execute(db);
}

export function selectRunningShift(
  db: Kysely<DB>,
  period: TimeRange,
): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('shifts')
    .innerJoin('assignments', 'assignments.shiftId', 'shifts.id')
    .select('shifts.id')
    .where('shifts.status', '=', 'confirmed')
    .where('assignments.status', '=', 'assigned')
    .where('assignments.start', '>=', period.start)
    .where('assignments.start', '<', period.end)
    .limit(1)
    .executeTakeFirst();
}

export async function insertPeriodLock(
  db: Kysely<DB>,
  { from, to, start, end }: ResolvedPeriod,
): Promise<void> {
  await db
    .insertInto('payPeriodLocks')
    .values({ firstDate: from, lastDate: to, start, end })
    .execute();
}

export async function deletePeriodLock(db: Kysely<DB>, date: CalendarDate): Promise<void> {
  await db
    .deleteFrom('payPeriodLocks')
    .where('firstDate', '<=', date)
    .where('lastDate', '>=', date)
    .execute();
}
