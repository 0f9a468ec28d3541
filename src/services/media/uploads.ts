import { v4 as createUuid } from 'uuid';
import { i18n } from '../../i18n';
import { getPlatform } from '../../platform';
import type { LocalFile } from '../../platform/media';
import { enqueueFiles } from '../offline/writeQueue';
import { getMediaFormat, getMediaPath, resolveUploadPath } from './filePaths';

/** Copies `file` to durable storage, queues its upload, and resolves to the key for a record. */
export async function enqueueUpload({ uri, name, contentType }: LocalFile): Promise<string> {
  const key = createUuid();
  const format = getMediaFormat(contentType);
  await getPlatform().fileStorage.importFile(uri, resolveUploadPath(getMediaPath(key, format)));
  await enqueueFiles([{ key, name: name.slice(-200), contentType }], {
    title: i18n.t(`media.formats.${format}`),
    details: [name],
  });
  return key;
}
