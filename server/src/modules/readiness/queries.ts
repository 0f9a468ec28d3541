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
  /** True when reading the whole department's records is faster than looking each one up. */
  coversDepartment: boolean;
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
  const hasSkill = scope.coversDepartment
    ? sql`(member_id, slots.skill) IN (SELECT member_id, skill FROM member_skills)`
    : sql`slots.skill IN (SELECT skill FROM member_skills WHERE member_id = assignments.member_id)`;
  const { rows } = await sql<SkillIssue>`
    SELECT 'skill' AS kind, shifts.id, station_id, start, "end", json_agg(DISTINCT skill) AS skills
    FROM shifts, LATERAL (
      SELECT slots.skill FROM slots
      LEFT JOIN assignments ON assignments.shift_id = shifts.id AND assignments.slot_id = slots.id
        AND assignments.status IN ('assigned', 'worked')
      WHERE slots.shift_id = shifts.id AND NOT slots.archived AND slots.skill IS NOT NULL
      GROUP BY slots.id
      HAVING shifts.end - shifts.start IS DISTINCT FROM sum(assignments.end - assignments.start)
        FILTER (WHERE ${hasSkill})
    ) AS uncovered_slots
    WHERE ${isShiftInScope(scope)}
    GROUP BY shifts.id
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
    FROM ppe_items AS lapsing, LATERAL (
      SELECT max(least(retirement_date, next_advanced_inspection)) AS usable_through FROM ppe_items
      WHERE member_id = lapsing.member_id AND type = lapsing.type AND status = 'in_service'
    ) AS same_type_items
    WHERE member_id IS NOT NULL
      AND (status <> 'in_service' OR least(retirement_date, next_advanced_inspection) < ${lastDate})
      AND (usable_through IS NULL OR usable_through < ${lastDate})
    UNION ALL
    SELECT 'leave', member_id, id, NULL, NULL, daterange(starts_on, ends_on, '[]')
    FROM leaves WHERE status = 'approved' AND ends_on >= ${firstDate} AND starts_on <= ${lastDate}
  `;
}

/** Redundant, but spares a few stations from reading the whole department's records. */
function isScheduledMember(scope: ReadinessScope): RawBuilder<boolean> {
  if (scope.coversDepartment) return sql`true`;
  return sql`lapses.member_id = ANY(ARRAY(
    SELECT DISTINCT unnest(ARRAY(SELECT member_id FROM assignments WHERE shift_id = shifts.id))
    FROM shifts WHERE ${isShiftInScope(scope)}
  ))`;
}

export async function selectMemberIssues(
  db: Kysely<DB>,
  scope: ReadinessScope,
): Promise<MemberIssue[]> {
  const { actor, period, firstDate, dayStarts } = scope;
  const startDate = sql`${firstDate}::date + width_bucket(assignments.start, ${dayStarts}::timestamptz[]) - 1`;
  const { rows } = await sql<MemberIssue>`
    SELECT kind, record_id || '/' || station_id AS id, station_id, record_id, member_name,
      name AS certification_name,
      to_json(array_remove(array_agg(DISTINCT ppe_type), NULL)) AS ppe_types,
      min(start) AS start, (array_agg(shift_id ORDER BY start))[1] AS shift_id
    FROM (${buildLapsesQuery(scope)}) AS lapses, LATERAL (
      SELECT DISTINCT ON (station_id)
        station_id, shift_id, assignments.start, members.display_name AS member_name
      FROM members
      JOIN assignments ON assignments.member_id = members.id
      -- OFFSET 0 keeps this a lookup by id. Otherwise PostgreSQL scans the period for each lapse.
      CROSS JOIN LATERAL (SELECT * FROM shifts WHERE id = assignments.shift_id OFFSET 0) AS shifts
      WHERE members.id = lapses.member_id AND ${isInMemberScope({ actor })}
        AND assignments.status = 'assigned' AND ${canOverlapPeriod('assignments', period)}
        AND dates @> (${startDate}) AND ${isShiftInScope(scope)}
      ORDER BY station_id, assignments.start
    ) AS first_shifts
    WHERE ${isScheduledMember(scope)}
    GROUP BY kind, record_id, station_id, member_name, name
    ORDER BY member_name, kind
  `.execute(db);
  return rows;
}
