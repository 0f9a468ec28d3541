import type { Insertable, Kysely, NotNull, Selectable, Updateable } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { DB, Media, MediaAttachments } from '../../db/schema.generated.ts';
import type { MediaFile } from './schemas.ts';

export interface RecordReference {
  /** Such as `inspection`. Clients choose some ids, so an id alone may name two records. */
  recordType: string;
  recordId: string;
}

/** Gives each unknown key to `ownerId`, then locks and returns the rows of all `keys`. */
export async function reserveMediaRows(
  db: Kysely<DB>,
  keys: string[],
  ownerId: string,
): Promise<Selectable<Media>[]> {
  await db
    .insertInto('media')
    .values([...keys].sort().map(key => ({ key, ownerId })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return db
    .selectFrom('media')
    .selectAll()
    .where(isAnyOf('key', keys))
    .orderBy('key')
    .forNoKeyUpdate()
    .execute();
}

export async function updateMediaRows(
  db: Kysely<DB>,
  keys: string[],
  row: Updateable<Media>,
): Promise<void> {
  await db.updateTable('media').set(row).where(isAnyOf('key', keys)).execute();
}

export function selectUploadedFile(
  db: Kysely<DB>,
  key: string,
): Promise<(MediaFile & { ownerId: string }) | undefined> {
  return db
    .selectFrom('media')
    .selectAll()
    .where('key', '=', key)
    .where('contentType', 'is not', null)
    .$narrowType<{ contentType: NotNull; fileName: NotNull; byteCount: NotNull }>()
    .executeTakeFirst();
}

export function selectAttachments(
  db: Kysely<DB>,
  filter: { key: string } | RecordReference,
): Promise<Selectable<MediaAttachments>[]> {
  return db
    .selectFrom('mediaAttachments')
    .selectAll()
    .where(eb => eb.and(filter))
    .execute();
}

export async function upsertAttachments(
  db: Kysely<DB>,
  rows: Insertable<MediaAttachments>[],
): Promise<void> {
  await db
    .insertInto('mediaAttachments')
    .values(rows)
    .onConflict(conflict =>
      conflict.columns(['departmentId', 'recordType', 'recordId', 'key']).doUpdateSet(eb => ({
        readerRoles: eb.ref('excluded.readerRoles'),
        readerMemberId: eb.ref('excluded.readerMemberId'),
      })),
    )
    .execute();
}

export async function updateAttachmentReader(
  db: Kysely<DB>,
  { recordType, recordIds }: { recordType: string; recordIds: string[] },
  readerMemberId: string | null,
): Promise<void> {
  await db
    .updateTable('mediaAttachments')
    .set({ readerMemberId })
    .where('recordType', '=', recordType)
    .where(isAnyOf('recordId', recordIds))
    .execute();
}

export async function deleteAttachments(
  db: Kysely<DB>,
  { keys, ...record }: RecordReference & { keys: string[] },
  now: Date,
): Promise<void> {
  await db
    .deleteFrom('mediaAttachments')
    .where(eb => eb.and(record))
    .where(isAnyOf('key', keys))
    .execute();
  const attachedKeys = db.selectFrom('mediaAttachments').select('key').where(isAnyOf('key', keys));
  await db
    .updateTable('media')
    .set({ unattachedSince: now })
    .where(isAnyOf('key', keys))
    .where('key', 'not in', attachedKeys)
    .execute();
}

export function deleteUnattachedRows(db: Kysely<DB>, before: Date): Promise<{ key: string }[]> {
  return db.deleteFrom('media').where('unattachedSince', '<', before).returning('key').execute();
}
