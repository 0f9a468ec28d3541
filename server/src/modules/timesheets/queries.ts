import { sql, type Insertable, type Kysely } from 'kysely';
import { refersToMemberInScope, type MemberScope } from '../../db/memberScope.ts';
import type { DB, TimesheetConfirmations } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import type { TimeRange } from '../../time/duration.ts';
import type { ResolvedPeriod } from './periodQueries.ts';
import type { TimesheetEntry } from './schemas.ts';

/** A training record has a date and no times. */
type EntryTimes = (TimeRange & { date: null }) | { start: null; end: null; date: CalendarDate };

export type EntryRecord = Pick<
  TimesheetEntry,
  'id' | 'kind' | 'shiftId' | 'name' | 'isAdjusted' | 'isDuringShift'
> &
  EntryTimes & {
    memberId: string;
    displayName: string;
    employeeNumber: string | null;
    anonymized: boolean;
    minutes: number;
    payCode: string;
  };

/** Everything that gives hours in `period`, ordered by member name. */
export async function selectEntries(
  db: Kysely<DB>,
  scope: MemberScope & { memberId?: string },
  { from, to, start, end }: ResolvedPeriod,
): Promise<EntryRecord[]> {
  const { rows } = await sql<EntryRecord>`
    SELECT entries.*, display_name, employee_number, anonymized
    FROM (
      SELECT assignments.id, member_id, shifts.type::text AS kind, shift_id, stations.name,
        assignments.start, assignments."end", NULL::date AS date, worked_minutes::numeric AS minutes,
        override_minutes IS NOT NULL AS is_adjusted, false AS is_during_shift,
        CASE shifts.type WHEN 'shift' THEN station_pay_code ELSE on_call_pay_code END AS pay_code
      FROM assignments
        JOIN shifts ON shifts.id = shift_id
        JOIN stations ON stations.id = shifts.station_id
        CROSS JOIN pay_settings
      WHERE assignments.status = 'worked'
        AND assignments.start >= ${start} AND assignments.start < ${end}
      UNION ALL
      SELECT training_records.id, member_id, 'training', NULL, courses.name,
        NULL, NULL, completed_on, hours * 60, false, false, training_pay_code
      FROM training_records JOIN courses ON courses.id = course_id CROSS JOIN pay_settings
      WHERE NOT deleted AND hours > 0 AND completed_on BETWEEN ${from} AND ${to}
      UNION ALL
      SELECT activities.id, member_id,
        CASE WHEN is_incident THEN 'incident' ELSE 'other_activity' END, NULL, activity_types.name,
        start, "end", NULL, coalesce(off_duty_minutes, paid_minutes)::numeric,
        is_minimum_applied AND off_duty_minutes IS NULL, off_duty_minutes IS NOT NULL, pay_code
      FROM activities
        JOIN activity_types ON activity_types.id = type_id
        JOIN activity_attendees ON activity_id = activities.id
      WHERE start >= ${start} AND start < ${end}
    ) AS entries JOIN members ON members.id = member_id
    WHERE ${refersToMemberInScope('memberId', scope)}
      AND ${scope.memberId ? sql`member_id = ${scope.memberId}` : sql`true`}
    ORDER BY members.search_text, member_id, entries.id
  `.execute(db);
  return rows;
}

export async function selectConfirmedChecksums(
  db: Kysely<DB>,
  filter: { firstDate: CalendarDate; memberId?: string },
): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('timesheetConfirmations')
    .select(['memberId', 'checksum'])
    .where(eb => eb.and(filter))
    .execute();
  return new Map(rows.map(({ memberId, checksum }) => [memberId, checksum]));
}

export async function upsertConfirmation(
  db: Kysely<DB>,
  row: Insertable<TimesheetConfirmations>,
): Promise<void> {
  await db
    .insertInto('timesheetConfirmations')
    .values(row)
    .onConflict(conflict =>
      conflict.columns(['departmentId', 'firstDate', 'memberId']).doUpdateSet(row),
    )
    .execute();
}
