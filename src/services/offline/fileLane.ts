import { getPlatform } from '../../platform';
import { useUploadProgressStore } from '../../store/uploadProgressStore';
import { sendAuthenticatedRequest } from '../apiClient';
import { ApiError } from '../apiError';
import { TRANSFER_TIMEOUT_MS } from '../media/downloads';
import {
  DOWNLOADS_DIRECTORY,
  getMediaFormat,
  getMediaPath,
  resolveDownloadPath,
  resolveUploadPath,
} from '../media/filePaths';
import { createMetadataQuery, type MediaFile } from '../media/mediaFiles';
import { queryClient } from '../queryClient';
import type { QueuedFile } from './queueEntry';

/** Sends one stored file. Throws ApiError on failure. */
export async function uploadQueuedFile({ key, name, contentType }: QueuedFile): Promise<void> {
  const { fileStorage } = getPlatform();
  const path = resolveUploadPath(getMediaPath(key, getMediaFormat(contentType)));
  // A phone reports a missing file as a network error, which the queue would retry forever.
  if (!(await fileStorage.findFile(path))) {
    const detail = `No stored file at path ${path}`;
    throw new ApiError({ status: 0, code: 'local_file_missing', detail, parameters: {} });
  }

  const body = await fileStorage.createUploadBody(path, contentType);
  body.append('key', key);
  body.append('fileName', name);
  const uploaded = await sendAuthenticatedRequest<MediaFile>({
    method: 'post',
    url: '/media',
    headers: { 'Content-Type': 'multipart/form-data' },
    data: body,
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) =>
      useUploadProgressStore.setState({ key, fraction: progress }),
  }).finally(() => useUploadProgressStore.setState({ key: null }));
  queryClient.setQueryData(createMetadataQuery(key).queryKey, uploaded);
}

/** Called once the file has been uploaded or discarded. Its copy then serves as a download. */
export async function releaseQueuedFile({ key, contentType }: QueuedFile): Promise<void> {
  const { fileStorage } = getPlatform();
  const path = getMediaPath(key, getMediaFormat(contentType));
  if (!(await fileStorage.findFile(resolveUploadPath(path)))) return;
  await fileStorage.moveFile(resolveUploadPath(path), resolveDownloadPath(path));
  void queryClient.invalidateQueries({ queryKey: ['media', key] });
}

/** Called at sign-out and when a membership ends. Files that are still queued stay. */
export async function deleteDownloadedFiles(): Promise<void> {
  const { fileStorage } = getPlatform();
  await Promise.all([fileStorage.deletePath(DOWNLOADS_DIRECTORY), fileStorage.deleteSharedCopy()]);
}
