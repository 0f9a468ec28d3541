import type { StoredFile } from '../../platform/media';
import { hasErrorCode } from '../apiError';
import { queryClient } from '../queryClient';
import { getMediaFormat } from './filePaths';
import { createMetadataQuery, loadMediaFile } from './mediaFiles';

const CONCURRENT_DOWNLOAD_COUNT = 3;

export interface DownloadProgress {
  fileCount: number;
  /** The files that are on the device, including those that already were. */
  completedCount: number;
  failedCount: number;
  /** The size of the completed files. */
  byteCount: number;
}

type ProgressListener = (progress: DownloadProgress) => void;

async function downloadMedia(key: string): Promise<StoredFile> {
  const { contentType } = await queryClient.ensureQueryData(createMetadataQuery(key));
  return loadMediaFile(key, getMediaFormat(contentType));
}

/** Downloads the missing files. It never rejects: call it again to retry those that failed. */
export async function downloadMediaForOffline(
  keys: string[],
  onProgress?: ProgressListener,
): Promise<DownloadProgress> {
  const remainingKeys = [...new Set(keys)];
  const progress = {
    fileCount: remainingKeys.length,
    completedCount: 0,
    failedCount: 0,
    byteCount: 0,
  };

  async function runWorker(): Promise<void> {
    for (let key = remainingKeys.shift(); key !== undefined; key = remainingKeys.shift()) {
      try {
        const { byteCount } = await downloadMedia(key);
        progress.byteCount += byteCount;
        progress.completedCount += 1;
      } catch (error) {
        // Any other failure, such as a lost connection or full storage, affects every file.
        const affectsOneFile = ['not_found', 'not_permitted'].some(code =>
          hasErrorCode(error, code),
        );
        progress.failedCount += 1 + (affectsOneFile ? 0 : remainingKeys.splice(0).length);
      }
      onProgress?.({ ...progress });
    }
  }

  onProgress?.({ ...progress });
  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, runWorker));
  return progress;
}
