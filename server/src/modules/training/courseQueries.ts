import { sql, type Kysely } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';
import type { Course, CourseChanges, NewCourse } from './courseSchemas.ts';

export function selectCourses(db: Kysely<DB>): Promise<Course[]> {
  return db
    .selectFrom('courses')
    .selectAll()
    .orderBy('archived')
    .orderBy('mandatory', 'desc')
    .orderBy(sql`normalize_search_text(name)`)
    .execute();
}

export function selectCourse(db: Kysely<DB>, id: string): Promise<Course | undefined> {
  return db.selectFrom('courses').selectAll().where('id', '=', id).executeTakeFirst();
}

export function insertCourse(db: Kysely<DB>, row: NewCourse): Promise<Course> {
  return db.insertInto('courses').values(row).returningAll().executeTakeFirstOrThrow();
}

export function updateCourseRow(db: Kysely<DB>, id: string, row: CourseChanges): Promise<Course> {
  return db
    .updateTable('courses')
    .set(row)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
