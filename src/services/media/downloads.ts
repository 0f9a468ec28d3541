import type { AxiosRequestConfig } from 'axios';
import { getPlatform } from '../../platform';
import type { StoredFile } from '../../platform/media';
import { getMembership } from '../../store/sessionStore';
import { sendAuthenticatedRequest } from '../apiClient';
import { resolveDownloadPath } from './filePaths';

/** Enough for 25 MB at 350 kbit/s. */
export const TRANSFER_TIMEOUT_MS = 10 * 60_000;

export interface Download extends Pick<
  AxiosRequestConfig,
  'params' | 'timeout' | 'onDownloadProgress'
> {
  /** Relative to the API's root. */
  url: string;
  /** Relative to the department's download directory. */
  path: string;
}

export function findDownloadedFile(path: string): Promise<StoredFile | undefined> {
  return getPlatform().fileStorage.findFile(resolveDownloadPath(path));
}

export async function downloadFile({ path, ...config }: Download): Promise<StoredFile> {
  const { fileStorage } = getPlatform();
  const storagePath = resolveDownloadPath(path);
  await sendAuthenticatedRequest({
    timeout: TRANSFER_TIMEOUT_MS,
    ...config,
    adapter: fileStorage.createDownloadAdapter(storagePath),
  });
  const hasSignedOut = getMembership() === undefined;
  if (hasSignedOut) await fileStorage.deletePath(storagePath);

  const file = await fileStorage.findFile(storagePath);
  if (!file) throw new Error(`The file at ${storagePath} was deleted during its download`);
  return file;
}

/** For a file that never changes. */
export async function downloadFileOnce(download: Download): Promise<StoredFile> {
  return (await findDownloadedFile(download.path)) ?? downloadFile(download);
}
