import { v4 as createUuid } from 'uuid';
import { CONTENT_TYPES } from '../../constants/media';
import { getPlatform } from '../../platform';
import type { LocalFile } from '../../platform/media';
import { downloadFile } from './downloads';
import { resolveDownloadPath } from './filePaths';

const EXPORT_TIMEOUT_MS = 120_000;
const EXTENSIONS = ['pdf', 'xlsx', 'csv'] as const;

/** A file that the server generates for a GET request. */
export interface ExportRequest {
  /** Relative to the API's root. */
  url: string;
  params?: object;
  /** Ends in one of EXTENSIONS. */
  fileName: string;
}

/** The device keeps the latest export only. */
export async function downloadExport(
  { url, params, fileName }: ExportRequest,
  onProgress: (progress: { loaded: number; total?: number }) => void,
): Promise<LocalFile> {
  const extension = EXTENSIONS.find(name => fileName.endsWith(`.${name}`)) ?? 'pdf';
  await getPlatform().fileStorage.deletePath(resolveDownloadPath('exports'));
  const { uri } = await downloadFile({
    url,
    params,
    path: `exports/${createUuid()}.${extension}`,
    timeout: EXPORT_TIMEOUT_MS,
    onDownloadProgress: onProgress,
  });
  return { uri, name: fileName, contentType: CONTENT_TYPES[extension] };
}
