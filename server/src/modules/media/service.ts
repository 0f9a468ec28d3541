import type { DepartmentContext, MemberContext } from '../../context.ts';
import { assertPermitted, requireFound } from '../../http/errors.ts';
import type { FileResponse } from '../../http/route.ts';
import { addMilliseconds, DAY_MS } from '../../time/duration.ts';
import { canViewPrivateRecords } from '../auth/permissions.ts';
import { findMembers } from '../members/service.ts';
import { PDF_CONTENT_TYPE } from './processing.ts';
import { deleteUnattachedRows, selectAttachments, selectUploadedFile } from './queries.ts';
import type { MediaFile, MediaVariant } from './schemas.ts';

/** Long enough for a draft or a refused write that names the file to be sent. */
const UNATTACHED_RETENTION_MS = 90 * DAY_MS;

export function getMediaDirectory({ department }: DepartmentContext, key: string): string {
  return `${department.id}/media/${key}`;
}

async function canReadFile(context: MemberContext, key: string, ownerId: string): Promise<boolean> {
  const { db, actor } = context;
  const attachments = await selectAttachments(db, { key });
  if (attachments.length === 0) return actor.id === ownerId;
  if (attachments.some(({ readerRoles }) => readerRoles.includes(actor.role))) return true;

  const ids = attachments.flatMap(({ readerMemberId }) => readerMemberId ?? []);
  return (await findMembers(context, { ids })).some(member => canViewPrivateRecords(actor, member));
}

export async function getMediaFile(context: MemberContext, key: string): Promise<MediaFile> {
  const file = requireFound(await selectUploadedFile(context.db, key), 'media file', key);
  assertPermitted(
    await canReadFile(context, key, file.ownerId),
    `Member ${context.actor.id} cannot read any record that names key ${key}`,
  );
  return file;
}

export async function readMediaContent(
  context: MemberContext,
  key: string,
  variant: MediaVariant,
): Promise<FileResponse> {
  const { contentType, fileName } = await getMediaFile(context, key);
  const storagePath = `${getMediaDirectory(context, key)}/${variant}`;
  return {
    contentType,
    fileName: contentType === PDF_CONTENT_TYPE ? fileName : undefined,
    createContent: async () =>
      requireFound(await context.services.mediaStorage.openFile(storagePath), variant, key),
  };
}

export async function deleteUnattachedMedia(context: DepartmentContext): Promise<void> {
  const cutoff = addMilliseconds(context.now, -UNATTACHED_RETENTION_MS);
  for (const { key } of await deleteUnattachedRows(context.db, cutoff)) {
    await context.services.mediaStorage.deletePath(getMediaDirectory(context, key));
  }
}
