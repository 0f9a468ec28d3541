// The audit events also hold what a member's records no longer do: former names and deleted files.
import { sql, type Kysely } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';
import type { IdentityPatterns } from './identityPattern.ts';
import { FREE_TEXT_COLUMNS, type ColumnValues } from './personalColumns.ts';

/** A shorter value, such as an extension, would match unrelated numbers. */
const MIN_PHONE_LENGTH = 7;

/** Every name, email address and phone number that the member has had. */
export async function selectMemberIdentifiers(db: Kysely<DB>, memberId: string): Promise<string[]> {
  const { rows } = await sql<{ value: string }>`
    SELECT DISTINCT value FROM audit_events, jsonb_each_text(after)
    WHERE entity_type = 'members' AND subject_id = ${memberId} AND value IS NOT NULL
      AND (key IN ('display_name', 'email') OR (key = 'phone' AND length(value) >= ${MIN_PHONE_LENGTH}))
  `.execute(db);
  return rows.map(row => row.value);
}

/** Every file that has been the member's photo or one of their private documents. */
export async function selectPersonalMediaKeys(db: Kysely<DB>, memberId: string): Promise<string[]> {
  const { rows } = await sql<{ key: string }>`
    SELECT DISTINCT after ->> 'key' AS key FROM audit_events
    WHERE entity_type = 'media_attachments' AND (
      after ->> 'reader_member_id' = ${memberId}
      OR (after ->> 'record_type' = 'member' AND after ->> 'record_id' = ${memberId})
    )
  `.execute(db);
  return rows.map(row => row.key);
}

export async function deleteFormerAccounts(db: Kysely<DB>, memberId: string): Promise<void> {
  await sql`SELECT delete_former_accounts(${memberId})`.execute(db);
}

export async function overwriteAuditValues(
  db: Kysely<DB>,
  { tableName, values }: { tableName: string; values: ColumnValues },
  memberId: string,
): Promise<void> {
  await sql`
    SELECT overwrite_audit_values(${tableName}, ${JSON.stringify(values)}, ${memberId})
  `.execute(db);
}

export async function clearAuditFileNames(db: Kysely<DB>, mediaKeys: string[]): Promise<void> {
  await sql`SELECT clear_audit_file_names(${mediaKeys})`.execute(db);
}

export async function replaceAuditText(
  db: Kysely<DB>,
  { pattern, searchPattern, exemptPattern }: IdentityPatterns,
  replacement: string,
): Promise<void> {
  await sql`
    SELECT replace_audit_text(
      ${FREE_TEXT_COLUMNS}, ${searchPattern}, ${pattern}, ${replacement}, ${exemptPattern}
    )
  `.execute(db);
}
