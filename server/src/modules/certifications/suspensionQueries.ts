import { sql, type Kysely } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { DB } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { isCurrentCertification } from './expressions.ts';

export interface SkillExpiry {
  memberId: string;
  skill: string;
  /** The skill is suspended on every later date. */
  validThrough: CalendarDate;
}

export function selectSkillExpiries(
  db: Kysely<DB>,
  memberIds: readonly string[],
): Promise<SkillExpiry[]> {
  return db
    .selectFrom('certifications')
    .innerJoin('courses', 'courses.id', 'certifications.courseId')
    .select([
      'memberId',
      sql<string>`linked_skill`.as('skill'),
      sql<CalendarDate>`min(expires_on)`.as('validThrough'),
    ])
    .where(isAnyOf('memberId', memberIds))
    .where('linkedSkill', 'is not', null)
    .where('archived', '=', false)
    .where('expiresOn', 'is not', null)
    .where(isCurrentCertification)
    .groupBy(['memberId', 'linkedSkill'])
    .execute();
}
