import type { Insertable, Kysely } from 'kysely';
import { selectPage, type Page, type PageQuery } from '../../db/pagination.ts';
import type { DB, MemberDocuments } from '../../db/schema.generated.ts';
import type { MemberDocument } from './schemas.ts';

export function selectDocumentPage(
  db: Kysely<DB>,
  query: PageQuery & { memberId: string },
): Promise<Page<MemberDocument>> {
  const documents = db
    .selectFrom('memberDocuments')
    .selectAll()
    .where('memberId', '=', query.memberId)
    .orderBy('createdAt', 'desc')
    .orderBy('id');
  return selectPage(documents, query);
}

export function selectDocument(db: Kysely<DB>, id: string): Promise<MemberDocument | undefined> {
  return db.selectFrom('memberDocuments').selectAll().where('id', '=', id).executeTakeFirst();
}

export function insertDocument(
  db: Kysely<DB>,
  row: Insertable<MemberDocuments>,
): Promise<MemberDocument> {
  return db.insertInto('memberDocuments').values(row).returningAll().executeTakeFirstOrThrow();
}

export async function deleteDocumentRow(db: Kysely<DB>, id: string): Promise<void> {
  await db.deleteFrom('memberDocuments').where('id', '=', id).execute();
}
