import { v4 as createUuid } from 'uuid';
import { CONTENT_TYPES } from '../../constants/media';
import { getPlatform } from '../../platform';
import type { LocalFile } from '../../platform/media';
import { downloadFile } from './downloads';
import { resolveDownloadPath } from './filePaths';

const EXPORT_TIMEOUT_MS = 120_000;
const EXTENSIONS = ['pdf', 'xlsx', 'csv', 'zip'] as const;

/** A file that the server generates for a GET request. */
export interface ExportRequest {
  /** Relative to the API's root. */
  url: string;
  params?: object;
  /** Ends in one of EXTENSIONS. */
  fileName: string;
  timeoutMs?: number;
}

/** The device keeps the latest export only. */
export async function downloadExport(
  { url, params, fileName, timeoutMs = EXPORT_TIMEOUT_MS }: ExportRequest,
  onProgress: (progress: { loaded: number; total?: number }) => void,
): Promise<LocalFile> {
  const extension = EXTENSIONS.find(candidate => fileName.endsWith(`.${candidate}`));
  if (!extension) throw new Error(`fileName "${fileName}" has an unsupported extension`);
  await getPlatform().fileStorage.deletePath(resolveDownloadPath('exports'));
  const { uri } = await downloadFile({
    url,
    params,
    path: `exports/${createUuid()}.${extension}`,
    timeout: timeoutMs,
    onDownloadProgress: onProgress,
  });
  return { uri, name: fileName, contentType: CONTENT_TYPES[extension] };
}
