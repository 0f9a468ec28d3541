import { sql, type Kysely, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { matchesSearch } from '../../db/expressions.ts';
import { isInMemberScope, type MemberScope } from '../../db/memberScope.ts';
import { selectPage, type Page } from '../../db/pagination.ts';
import type { DB } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import type { ComplianceSummary, MatrixCell, MatrixQuery, MatrixRow } from './complianceSchemas.ts';

export type MatrixMember = Omit<MatrixRow, 'cells'>;
type MemberQuery = SelectQueryBuilder<DB, 'members', object>;
type CellRow = Omit<MatrixCell, 'status'> & { memberId: string };

const isCourseRequired = sql<boolean>`(courses.mandatory AND NOT courses.archived AND (
  (scope_rank_ids = '{}' AND scope_skills = '{}')
  OR (members.rank_id = ANY(scope_rank_ids)) IS TRUE
  OR (scope_skills <> '{}' AND EXISTS (
    SELECT FROM member_skills WHERE member_id = members.id AND skill = ANY(scope_skills)
  ))
))`;

/** Joins, as `certification`, the one that the member held for the course on `date`. */
function joinCertification(date: CalendarDate): RawBuilder<unknown> {
  return sql`LEFT JOIN LATERAL (
    SELECT id, expires_on FROM certifications
    WHERE member_id = members.id AND course_id = courses.id AND issued_on <= ${date}
    ORDER BY issued_on DESC, expires_on DESC, id DESC
    LIMIT 1
  ) AS certification ON true`;
}

function isCompliantOn(date: CalendarDate): RawBuilder<boolean> {
  return sql`(NOT EXISTS (
    SELECT FROM courses ${joinCertification(date)}
    WHERE ${isCourseRequired} AND (certification.id IS NULL OR certification.expires_on < ${date})
  ))`;
}

function buildActiveMemberQuery(db: Kysely<DB>, scope: MemberScope): MemberQuery {
  return db.selectFrom('members').where('active', '=', true).where(isInMemberScope(scope));
}

function buildMatrixQuery(
  members: MemberQuery,
  date: CalendarDate,
): SelectQueryBuilder<DB, 'members', MatrixMember> {
  return members
    .select([
      'id',
      'displayName',
      sql<string | null>`(SELECT name FROM ranks WHERE ranks.id = rank_id)`.as('rank'),
      isCompliantOn(date).as('isCompliant'),
    ])
    .orderBy('searchText')
    .orderBy('id');
}

export function selectMatrixMembers(
  db: Kysely<DB>,
  scope: MemberScope,
  date: CalendarDate,
): Promise<MatrixMember[]> {
  return buildMatrixQuery(buildActiveMemberQuery(db, scope), date).execute();
}

/** The members who were hired by `date`, and active at its end, `dateEnd`. */
export function selectPastMatrixMembers(
  db: Kysely<DB>,
  scope: MemberScope,
  date: CalendarDate,
  dateEnd: Date,
): Promise<MatrixMember[]> {
  const wasActive = sql<boolean>`coalesce((
    SELECT (before -> 'active')::boolean FROM audit_events
    WHERE entity_id = members.id::text AND entity_type = 'members'
      AND before IS NOT NULL AND created_at >= ${dateEnd}
    ORDER BY created_at, audit_events.id
    LIMIT 1
  ), active)`;
  const members = db
    .selectFrom('members')
    .where(isInMemberScope(scope))
    .where(eb => eb('hireDate', 'is', null).or('hireDate', '<=', date))
    .where(wasActive);
  return buildMatrixQuery(members, date).execute();
}

export function selectMatrixMemberPage(
  db: Kysely<DB>,
  scope: MemberScope,
  date: CalendarDate,
  { memberId, search, isCompliant, ...page }: MatrixQuery,
): Promise<Page<MatrixMember>> {
  let query = buildMatrixQuery(buildActiveMemberQuery(db, scope), date);
  if (memberId) query = query.where('id', '=', memberId);
  if (search) query = query.where(matchesSearch('searchText', search));
  if (isCompliant !== undefined) query = query.where(isCompliantOn(date), '=', isCompliant);
  return selectPage(query, page);
}

/** One row per member and course that is required, held, or linked to one of their skills. */
export async function selectMatrixCells(
  db: Kysely<DB>,
  memberIds: string[],
  date: CalendarDate,
): Promise<CellRow[]> {
  const { rows } = await sql<CellRow>`
    SELECT members.id AS member_id, courses.id AS course_id, ${isCourseRequired} AS is_required,
      certification.id AS certification_id, certification.expires_on
    FROM members CROSS JOIN courses ${joinCertification(date)}
    WHERE members.id = ANY(${memberIds}) AND NOT courses.archived AND (
      certification.id IS NOT NULL
      OR ${isCourseRequired}
      OR EXISTS (SELECT FROM member_skills WHERE member_id = members.id AND skill = linked_skill)
    )
  `.execute(db);
  return rows;
}

export function selectComplianceCounts(
  db: Kysely<DB>,
  scope: MemberScope,
  date: CalendarDate,
): Promise<Omit<ComplianceSummary, 'complianceRate'>> {
  return buildActiveMemberQuery(db, scope)
    .select([
      sql<number>`count(*)`.as('memberCount'),
      sql<number>`count(*) FILTER (WHERE ${isCompliantOn(date)})`.as('compliantCount'),
      sql<number>`(SELECT count(*) FROM courses WHERE mandatory AND NOT archived)`.as(
        'mandatoryCourseCount',
      ),
    ])
    .executeTakeFirstOrThrow();
}
