import { sql, type Kysely, type SelectQueryBuilder } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import { refersToMemberInScope, type MemberScope } from '../../db/memberScope.ts';
import { selectPage, TOTAL_COUNT, type Page, type PageQuery } from '../../db/pagination.ts';
import type { DB } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import type { Expiry } from './expiry.ts';
import { isCurrentCertification } from './expressions.ts';
import type { Certification } from './schemas.ts';

export type CertificationRow = Omit<Certification, keyof Expiry> & {
  seriesKey: string;
  isCurrent: boolean;
};

interface CertificationFilter {
  id?: string;
  memberId?: string;
  seriesKey?: string;
  scope?: MemberScope;
  isCurrent?: true;
  /** Keeps those that expire by this date, except for inactive members and archived courses. */
  renewalDueBy?: CalendarDate;
}

function buildCertificationQuery(
  db: Kysely<DB>,
  { id, memberId, seriesKey, scope, isCurrent, renewalDueBy }: CertificationFilter,
): SelectQueryBuilder<DB, 'certifications' | 'members', CertificationRow> {
  let query = db
    .selectFrom('certifications')
    .innerJoin('members', 'members.id', 'certifications.memberId')
    .selectAll('certifications')
    .select([
      'displayName as memberName',
      (isCurrent ? sql.lit(true) : isCurrentCertification).as('isCurrent'),
      sql<string | null>`(
        SELECT linked_skill FROM courses WHERE courses.id = course_id AND NOT archived
      )`.as('linkedSkill'),
    ])
    .orderBy('expiresOn')
    .orderBy('name')
    .orderBy('certifications.id');

  if (id) query = query.where('certifications.id', '=', id);
  if (memberId) query = query.where('memberId', '=', memberId);
  if (seriesKey !== undefined) query = query.where('seriesKey', '=', seriesKey);
  if (scope) query = query.where(refersToMemberInScope('memberId', scope));
  if (isCurrent) query = query.where(isCurrentCertification);
  if (renewalDueBy) {
    query = query
      .where('expiresOn', '<=', renewalDueBy)
      .where('active', '=', true)
      .where(
        sql<boolean>`NOT EXISTS (SELECT FROM courses WHERE courses.id = course_id AND archived)`,
      );
  }
  return query;
}

export function selectCertifications(
  db: Kysely<DB>,
  filter: CertificationFilter,
): Promise<CertificationRow[]> {
  return buildCertificationQuery(db, filter).execute();
}

export function selectCertificationPage(
  db: Kysely<DB>,
  filter: CertificationFilter,
  page: PageQuery,
): Promise<Page<CertificationRow>> {
  return selectPage(buildCertificationQuery(db, filter), page);
}

export function selectFirstCertifications(
  db: Kysely<DB>,
  filter: CertificationFilter,
  limit: number,
): Promise<(CertificationRow & { totalCount: number })[]> {
  return buildCertificationQuery(db, filter).select(TOTAL_COUNT).limit(limit).execute();
}

export async function selectAlertKeys(db: Kysely<DB>, ids: string[]): Promise<Set<string | null>> {
  const rows = await db
    .selectFrom('alerts')
    .select('deduplicationKey')
    .distinct()
    .where(isAnyOf('refId', ids))
    .execute();
  return new Set(rows.map(row => row.deduplicationKey));
}

export function selectIdsWithOutdatedAlerts(
  db: Kysely<DB>,
  memberIds: string[],
): Promise<{ id: string }[]> {
  return db
    .selectFrom('certifications')
    .innerJoin('alerts', 'alerts.refId', 'certifications.id')
    .select('certifications.id')
    .distinct()
    .where(isAnyOf('certifications.memberId', memberIds))
    .where('resolvedAt', 'is', null)
    .where(
      sql<boolean>`(
      NOT ${isCurrentCertification} OR parameters ->> 'expiresOn' IS DISTINCT FROM expires_on::text
    )`,
    )
    .execute();
}
