import { sql, type Insertable, type Kysely, type Selectable, type Updateable } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { Certifications, DB } from '../../db/schema.generated.ts';

export interface CertifiedCourse {
  id: string;
  name: string;
  validityMonths: number | null;
}

export function selectCourseByName(
  db: Kysely<DB>,
  name: string,
): Promise<CertifiedCourse | undefined> {
  return db
    .selectFrom('courses')
    .select(['id', 'name', 'validityMonths'])
    .where(sql<boolean>`normalize_search_text(name) = normalize_search_text(${name})`)
    .executeTakeFirst();
}

export function insertCertification(
  db: Kysely<DB>,
  row: Insertable<Certifications>,
): Promise<{ id: string }> {
  return db.insertInto('certifications').values(row).returning('id').executeTakeFirstOrThrow();
}

/** A record's certification is rewritten only if the record's date or course has changed. */
export async function upsertRecordCertifications(
  db: Kysely<DB>,
  rows: Insertable<Certifications>[],
): Promise<void> {
  await db
    .insertInto('certifications')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('trainingRecordId').doUpdateSet(eb => ({
        courseId: eb.ref('excluded.courseId'),
        name: eb.ref('excluded.name'),
        issuedOn: eb.ref('excluded.issuedOn'),
        expiresOn: eb.ref('excluded.expiresOn'),
      })).where(sql<boolean>`(certifications.course_id, certifications.issued_on)
          IS DISTINCT FROM (excluded.course_id, excluded.issued_on)`),
    )
    .execute();
}

export async function updateCertificationRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<Certifications>,
): Promise<void> {
  await db.updateTable('certifications').set(row).where('id', '=', id).execute();
}

export function updateCourseCertifications(
  db: Kysely<DB>,
  { id, name, validityMonths }: CertifiedCourse,
  previousValidityMonths: number | null,
): Promise<Selectable<Certifications>[]> {
  const expiresOn = sql<string | null>`CASE
    WHEN expires_on IS NULL OR expires_on = issued_on + make_interval(months => ${previousValidityMonths})
    THEN (issued_on + make_interval(months => ${validityMonths}))::date
    ELSE expires_on
  END`;
  return db
    .updateTable('certifications')
    .set({ courseId: id, name, expiresOn })
    .where(sql<boolean>`(course_id = ${id} OR series_key = normalize_search_text(${name}))`)
    .returningAll()
    .execute();
}

export function deleteCertificationRows(
  db: Kysely<DB>,
  column: 'id' | 'trainingRecordId',
  values: string[],
): Promise<{ id: string }[]> {
  return db.deleteFrom('certifications').where(isAnyOf(column, values)).returning('id').execute();
}
