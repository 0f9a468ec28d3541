import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../context.ts';
import { claimKeys } from './attachmentService.ts';
import { processUpload } from './processing.ts';
import { selectUploadedFile, updateMediaRows } from './queries.ts';
import type { MediaFile } from './schemas.ts';
import { getMediaDirectory } from './service.ts';

interface Upload {
  key?: string;
  fileName: string;
  content: Buffer;
}

/** The first upload of a key wins: a file never changes, so devices can keep their copy. */
export async function storeUpload(
  context: MemberContext,
  { key = randomUUID(), fileName, content }: Upload,
): Promise<MediaFile> {
  const { db, services } = context;
  await claimKeys(context, [key]);
  const stored = await selectUploadedFile(db, key);
  if (stored) return stored;

  const { contentType, original, thumbnail } = await processUpload(content);
  const directory = getMediaDirectory(context, key);
  await services.mediaStorage.writeFile(`${directory}/original`, original);
  if (thumbnail) await services.mediaStorage.writeFile(`${directory}/thumbnail`, thumbnail);

  const fields = {
    fileName: fileName.replaceAll(/\p{Control}/gu, '').slice(0, 200),
    contentType,
    byteCount: original.length,
  };
  await updateMediaRows(db, [key], fields);
  return { key, ...fields };
}
