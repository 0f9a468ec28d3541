import { sql, type Kysely, type SelectQueryBuilder } from 'kysely';
import { NEXT_VERSION } from '../../db/expressions.ts';
import type { DB } from '../../db/schema.generated.ts';
import type { Checklist, ChecklistChanges, NewChecklist } from './checklistSchemas.ts';

type Sections = Pick<Checklist, 'sections'>;

function buildChecklistQuery(db: Kysely<DB>): SelectQueryBuilder<DB, 'checklists', Checklist> {
  return db.selectFrom('checklists').selectAll().$narrowType<Sections>();
}

export function selectChecklists(db: Kysely<DB>): Promise<Checklist[]> {
  return buildChecklistQuery(db)
    .orderBy('targetType')
    .orderBy(sql`normalize_search_text(name)`)
    .execute();
}

export function lockChecklistRow(db: Kysely<DB>, id: string): Promise<Checklist | undefined> {
  return buildChecklistQuery(db).where('id', '=', id).forUpdate().executeTakeFirst();
}

export function insertChecklist(db: Kysely<DB>, checklist: NewChecklist): Promise<Checklist> {
  return db
    .insertInto('checklists')
    .values({ ...checklist, sections: JSON.stringify(checklist.sections) })
    .returningAll()
    .$narrowType<Sections>()
    .executeTakeFirstOrThrow();
}

export function updateChecklistRow(
  db: Kysely<DB>,
  id: string,
  { sections, ...changes }: ChecklistChanges,
): Promise<Checklist> {
  return db
    .updateTable('checklists')
    .set({
      ...changes,
      sections: sections && JSON.stringify(sections),
      version: NEXT_VERSION,
    })
    .where('id', '=', id)
    .returningAll()
    .$narrowType<Sections>()
    .executeTakeFirstOrThrow();
}

export async function deleteChecklistRow(db: Kysely<DB>, id: string): Promise<void> {
  await db.deleteFrom('checklists').where('id', '=', id).execute();
}
