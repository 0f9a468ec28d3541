import { sql, type Kysely } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';
import type { NewSkill, Skill, SkillChanges } from './schemas.ts';

export function selectSkills(db: Kysely<DB>): Promise<Skill[]> {
  return db
    .selectFrom('skills')
    .selectAll()
    .orderBy(sql`normalize_search_text(name)`)
    .execute();
}

export function selectSkill(db: Kysely<DB>, id: string): Promise<Skill | undefined> {
  return db.selectFrom('skills').selectAll().where('id', '=', id).executeTakeFirst();
}

export function insertSkill(db: Kysely<DB>, row: NewSkill): Promise<Skill> {
  return db.insertInto('skills').values(row).returningAll().executeTakeFirstOrThrow();
}

export function updateSkillRow(db: Kysely<DB>, id: string, row: SkillChanges): Promise<Skill> {
  return db
    .updateTable('skills')
    .set(row)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
