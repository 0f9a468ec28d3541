import { sql, type Kysely } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { DB } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import type { TimeRange } from '../../time/duration.ts';
import type { DeadlineChanges, NewDeadline, Respondent } from './schemas.ts';

export interface DeadlineRecord extends NewDeadline {
  id: string;
  stationName: string;
  /** The station's active part-time members, by name. */
  respondents: Respondent[];
}

interface DeadlineFilter {
  id?: string;
  stationIds?: string[];
  minEndsOn?: CalendarDate;
}

const answer = sql`CASE
  WHEN EXISTS (
    SELECT FROM availability_confirmations
    WHERE deadline_id = deadlines.id AND member_id = members.id
  ) THEN 'confirmed'
  WHEN EXISTS (
    SELECT FROM availability_entries
    WHERE member_id = members.id AND NOT deleted AND edited_at >= deadlines.created_at
      AND starts_at < deadlines.period_end
      AND (
        ends_at > deadlines.period_start
        OR weekly_repeat AND coalesce(repeat_until >= deadlines.starts_on, true)
      )
  ) THEN 'entered'
  ELSE 'none'
END`;

const respondents = sql<Respondent[]>`to_json(ARRAY(
  SELECT json_build_object(
    'id', members.id, 'display_name', display_name, 'phone', phone, 'photo_key', photo_key,
    'answer', ${answer}
  )
  FROM members JOIN member_stations ON member_stations.member_id = members.id
  WHERE member_stations.station_id = deadlines.station_id AND active AND employment = 'part_time'
  ORDER BY search_text
))`;

/** In order of period, then of station name. */
export function selectDeadlines(
  db: Kysely<DB>,
  { id, stationIds, minEndsOn }: DeadlineFilter,
): Promise<DeadlineRecord[]> {
  let query = db
    .selectFrom('availabilityDeadlines as deadlines')
    .innerJoin('stations', 'stations.id', 'deadlines.stationId')
    .select(['deadlines.id', 'stationId', 'startsOn', 'endsOn', 'dueOn'])
    .select(['stations.name as stationName', respondents.as('respondents')])
    .orderBy('startsOn')
    .orderBy('stations.name');
  if (id) query = query.where('deadlines.id', '=', id);
  if (stationIds) query = query.where(isAnyOf('stationId', stationIds));
  if (minEndsOn) query = query.where('endsOn', '>=', minEndsOn);
  return query.execute();
}

export function insertDeadline(
  db: Kysely<DB>,
  fields: NewDeadline,
  period: TimeRange,
): Promise<{ id: string }> {
  return db
    .insertInto('availabilityDeadlines')
    .values({ ...fields, periodStart: period.start, periodEnd: period.end })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateDeadlineRow(
  db: Kysely<DB>,
  id: string,
  changes: DeadlineChanges,
): Promise<void> {
  await db.updateTable('availabilityDeadlines').set(changes).where('id', '=', id).execute();
}

export async function deleteDeadlineRow(db: Kysely<DB>, id: string): Promise<void> {
  await db.deleteFrom('availabilityDeadlines').where('id', '=', id).execute();
}

export async function insertConfirmation(
  db: Kysely<DB>,
  deadlineId: string,
  memberId: string,
): Promise<void> {
  await db
    .insertInto('availabilityConfirmations')
    .values({ deadlineId, memberId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
