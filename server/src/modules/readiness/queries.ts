import { sql, type Kysely, type RawBuilder } from 'kysely';
import type { Actor } from '../../context.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { isInMemberScope } from '../../db/memberScope.ts';
import type { DB } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { addMilliseconds, type TimeRange } from '../../time/duration.ts';
import { isCurrentCertification } from '../certifications/expressions.ts';
import { MAX_ELAPSED_SHIFT_MS } from '../shifts/shiftTimes.ts';
import type { MemberIssue, SkillIssue, VehicleIssue } from './schemas.ts';

export interface ReadinessScope {
  actor: Actor;
  stationIds: string[];
  /** From now to the end of `lastDate`. */
  period: TimeRange;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  /** The local midnight of each date, which gives an instant's date without PostgreSQL's zone rules. */
  dayStarts: Date[];
}

/** The bounds on `start` let PostgreSQL use an index. */
function canOverlapPeriod(table: 'shifts' | 'assignments', period: TimeRange): RawBuilder<boolean> {
  const start = sql.ref(`${table}.start`);
  const earliestStart = addMilliseconds(period.start, -MAX_ELAPSED_SHIFT_MS);
  return sql`${start} > ${earliestStart} AND ${start} < ${period.end}`;
}

function isShiftInScope({ stationIds, period }: ReadinessScope): RawBuilder<boolean> {
  return sql`
    shifts.status = 'confirmed' AND ${isAnyOf('shifts.stationId', stationIds)}
    AND ${canOverlapPeriod('shifts', period)} AND shifts.end > ${period.start}
  `;
}

export function selectVehicleIssues(
  db: Kysely<DB>,
  { stationIds }: ReadinessScope,
): Promise<VehicleIssue[]> {
  return db
    .selectFrom('assets')
    .select(['id', 'stationId', 'name', sql.lit<'vehicle'>('vehicle').as('kind')])
    .where(isAnyOf('stationId', stationIds))
    .where(eb => eb.and({ kind: 'vehicle', status: 'out_of_service', archived: false }))
    .orderBy('searchText')
    .execute();
}

/** A slot's skill is missing unless members who have it cover the whole shift. */
export async function selectSkillIssues(
  db: Kysely<DB>,
  scope: ReadinessScope,
): Promise<SkillIssue[]> {
  const { rows } = await sql<SkillIssue>`
    WITH uncovered_slots AS (
      SELECT shifts.id, shifts.station_id, shifts.start, shifts.end, slots.skill
      FROM shifts
      JOIN slots ON slots.shift_id = shifts.id AND NOT slots.archived AND slots.skill IS NOT NULL
      LEFT JOIN assignments ON assignments.shift_id = shifts.id AND assignments.slot_id = slots.id
        AND assignments.status IN ('assigned', 'worked')
        AND ${canOverlapPeriod('assignments', scope.period)}
      LEFT JOIN member_skills
        ON member_skills.member_id = assignments.member_id AND member_skills.skill = slots.skill
      WHERE ${isShiftInScope(scope)}
      GROUP BY shifts.id, slots.id
      HAVING sum(assignments.end - assignments.start) FILTER (WHERE member_skills.skill IS NOT NULL)
        IS DISTINCT FROM shifts.end - shifts.start
    )
    SELECT 'skill' AS kind, id, station_id, start, "end", json_agg(DISTINCT skill) AS skills
    FROM uncovered_slots
    GROUP BY id, station_id, start, "end"
  `.execute(db);
  return rows;
}

/** One row for each reason that keeps a member from responding, with the `dates` on which it applies. */
function buildLapsesQuery({ firstDate, lastDate }: ReadinessScope): RawBuilder<unknown> {
  return sql`
    SELECT 'certification' AS kind, member_id, id AS record_id, name, NULL::ppe_type AS ppe_type,
      daterange(expires_on, NULL, '()') AS dates
    FROM certifications
    WHERE expires_on < ${lastDate} AND ${isCurrentCertification}
      AND NOT EXISTS (SELECT FROM courses WHERE id = course_id AND archived)
    UNION ALL
    SELECT 'ppe', member_id, member_id, NULL, type, daterange(usable_through, NULL, '()')
    FROM (
      SELECT member_id, type, max(least(retirement_date, next_advanced_inspection))
        FILTER (WHERE status = 'in_service') AS usable_through
      FROM ppe_items WHERE member_id IS NOT NULL GROUP BY member_id, type
    ) AS issued_types
    WHERE usable_through IS NULL OR usable_through < ${lastDate}
    UNION ALL
    SELECT 'leave', member_id, id, NULL, NULL, daterange(starts_on, ends_on, '[]')
    FROM leaves WHERE status = 'approved' AND ends_on >= ${firstDate} AND starts_on <= ${lastDate}
  `;
}

export async function selectMemberIssues(
  db: Kysely<DB>,
  scope: ReadinessScope,
): Promise<MemberIssue[]> {
  const { actor, period, firstDate, dayStarts } = scope;
  const startDate = sql`${firstDate}::date + width_bucket(assignments.start, ${dayStarts}::timestamptz[]) - 1`;
  const { rows } = await sql<MemberIssue>`
    SELECT kind, record_id || '/' || station_id AS id, station_id, record_id,
      members.display_name AS member_name, lapses.name AS certification_name,
      to_json(array_remove(array_agg(DISTINCT ppe_type), NULL)) AS ppe_types,
      min(assignments.start) AS start,
      (array_agg(shifts.id ORDER BY assignments.start))[1] AS shift_id
    FROM (${buildLapsesQuery(scope)}) AS lapses
    JOIN members ON members.id = lapses.member_id
    JOIN assignments ON assignments.member_id = members.id
    JOIN shifts ON shifts.id = assignments.shift_id
    WHERE ${isShiftInScope(scope)} AND ${isInMemberScope({ actor })}
      AND assignments.status = 'assigned' AND ${canOverlapPeriod('assignments', period)}
      AND dates @> (${startDate})
    GROUP BY kind, record_id, station_id, members.id, lapses.name
    ORDER BY members.search_text, kind
  `.execute(db);
  return rows;
}
