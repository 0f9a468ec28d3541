import { sql, type Kysely } from 'kysely';
import type { CatalogColumn } from '../../db/catalog.ts';
import { isAnyOf, NEXT_VERSION } from '../../db/expressions.ts';
import type { DB } from '../../db/schema.generated.ts';
import type { IdentityPatterns } from './identityPattern.ts';
import type { ColumnValues } from './personalColumns.ts';

export async function overwriteMemberValues(
  db: Kysely<DB>,
  memberId: string,
  {
    tableName,
    memberColumn,
    values,
  }: { tableName: string; memberColumn: string; values: ColumnValues },
): Promise<void> {
  const updates = Object.entries(values).map(([name, value]) => sql`${sql.id(name)} = ${value}`);
  await sql`
    UPDATE ${sql.id(tableName)} SET ${sql.join(updates)} WHERE ${sql.id(memberColumn)} = ${memberId}
  `.execute(db);
}

export async function markMemberAnonymized(db: Kysely<DB>, memberId: string): Promise<void> {
  await db
    .updateTable('members')
    .set({ anonymized: true, version: NEXT_VERSION })
    .where('id', '=', memberId)
    .execute();
}

export async function deletePersonalRows(db: Kysely<DB>, memberId: string): Promise<void> {
  for (const table of ['alerts', 'pushTokens', 'calendarFeeds', 'memberDocuments'] as const) {
    await db.deleteFrom(table).where('memberId', '=', memberId).execute();
  }
  await db
    .deleteFrom('mediaAttachments')
    .where(eb =>
      eb('readerMemberId', '=', memberId).or(eb.and({ recordType: 'member', recordId: memberId })),
    )
    .execute();
}

/** Deletes `keys` and the member's own uploads, unless a record still names them. */
export async function deleteUnattachedMediaRows(
  db: Kysely<DB>,
  memberId: string,
  keys: string[],
): Promise<string[]> {
  const rows = await db
    .deleteFrom('media')
    .where(eb => eb('ownerId', '=', memberId).or(isAnyOf('key', keys)))
    .where(sql<boolean>`NOT EXISTS (SELECT FROM media_attachments WHERE key = media.key)`)
    .returning('key')
    .execute();
  return rows.map(row => row.key);
}

export async function replaceColumnText(
  db: Kysely<DB>,
  { tableName, columnName, typeName }: CatalogColumn,
  { pattern, searchPattern, exemptPattern }: IdentityPatterns,
  replacement: string,
): Promise<void> {
  const column = sql.id(columnName);
  const replaced =
    typeName === 'jsonb'
      ? sql`replace_json_text(${column}, ${pattern}, ${replacement}, ${exemptPattern})`
      : sql`regexp_replace(${column}, ${pattern}, ${replacement}, 'g')`;
  await sql`
    UPDATE ${sql.id(tableName)} AS stored SET ${column} = ${replaced}
    WHERE ${column}::text ~ ${searchPattern} AND (stored::text ~ ${exemptPattern}) IS NOT TRUE
  `.execute(db);
}
