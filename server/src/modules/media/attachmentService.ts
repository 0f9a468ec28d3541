import type { MemberContext } from '../../context.ts';
import type { MemberRole } from '../../db/schema.generated.ts';
import { ApiError } from '../../http/errors.ts';
import { ALL_ROLES } from '../auth/permissions.ts';
import {
  deleteAttachments,
  reserveMediaRows,
  selectAttachments,
  updateAttachmentReader,
  updateMediaRows,
  upsertAttachments,
  type RecordReference,
} from './queries.ts';

interface RecordMedia extends RecordReference {
  /** All the keys of the record. Their files may not have arrived yet. */
  keys: string[];
  /**
   * Who may read the record; the whole department when omitted.
   * `memberId` stands for that member, their officers and the administrators.
   */
  readers?: { roles?: readonly MemberRole[]; memberId?: string | null };
}

/** Refuses another member's key: naming it in a new record would give access to their file. */
export async function claimKeys({ db, actor }: MemberContext, keys: string[]): Promise<void> {
  const rows = await reserveMediaRows(db, keys, actor.id);
  const taken = rows.find(row => row.ownerId !== actor.id);
  if (taken) {
    throw new ApiError(409, 'media_key_taken', `key ${taken.key} belongs to another member`);
  }
}

/** Replaces the files of a record. Call it on every save, and with no keys on deletion. */
export async function attachMedia(
  context: MemberContext,
  { keys, readers = { roles: ALL_ROLES }, ...record }: RecordMedia,
): Promise<void> {
  const { db, now } = context;
  const previousKeys = (await selectAttachments(db, record)).map(({ key }) => key);
  const addedKeys = keys.filter(key => !previousKeys.includes(key));
  const removedKeys = previousKeys.filter(key => !keys.includes(key));

  if (removedKeys.length > 0) await deleteAttachments(db, { ...record, keys: removedKeys }, now);
  if (addedKeys.length > 0) {
    await claimKeys(context, addedKeys);
    await updateMediaRows(db, addedKeys, { unattachedSince: null });
  }
  if (keys.length === 0) return;
  await upsertAttachments(
    db,
    [...new Set(keys)].map(key => ({
      ...record,
      key,
      readerRoles: [...(readers.roles ?? [])],
      readerMemberId: readers.memberId,
    })),
  );
}

/** Replaces `readers.memberId` on the files of these records. */
export function setMediaReader(
  { db }: MemberContext,
  records: { recordType: string; recordIds: string[] },
  memberId: string | null,
): Promise<void> {
  return updateAttachmentReader(db, records, memberId);
}
