import type { Kysely } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';

export function selectLastRuns(
  db: Kysely<DB>,
): Promise<{ departmentId: string; timeZone: string; lastRunOn: CalendarDate | null }[]> {
  return db
    .selectFrom('departments')
    .leftJoin('dailyChecks', 'dailyChecks.departmentId', 'departments.id')
    .select(['departments.id as departmentId', 'timeZone', 'lastRunOn'])
    .execute();
}

export async function upsertLastRun(db: Kysely<DB>, lastRunOn: CalendarDate): Promise<void> {
  await db
    .insertInto('dailyChecks')
    .values({ lastRunOn })
    .onConflict(conflict => conflict.column('departmentId').doUpdateSet({ lastRunOn }))
    .execute();
}
