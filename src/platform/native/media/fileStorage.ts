import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { Platform } from 'react-native';
import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';
import { settleResponse } from '../../httpResponse';
import type { FileStorage } from '../../media';

const { fs } = BlobUtil;
const ROOT_DIRECTORY = `${fs.dirs.DocumentDir}/files`;

/** Under the cache directory, the only private one that react-native-share exposes on Android. */
export const SHARED_DIRECTORY = `${fs.dirs.CacheDir}/shared`;

/** Pickers write their copies to the app's cache directory or, on iOS, to its tmp directory. */
function isTemporaryCopy(filePath: string): boolean {
  return (
    filePath.includes(fs.dirs.CacheDir) || (Platform.OS === 'ios' && filePath.includes('/tmp/'))
  );
}

async function deleteIfPresent(filePath: string): Promise<void> {
  if (await fs.exists(filePath)) await fs.unlink(filePath);
}

function resolveFilePath(path: string): string {
  return `${ROOT_DIRECTORY}/${path}`;
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Creates the directory of `path`, and returns its absolute path. */
async function prepareFilePath(path: string): Promise<string> {
  const filePath = resolveFilePath(path);
  await fs.mkdir(filePath.slice(0, filePath.lastIndexOf('/'))).catch((error: { code?: string }) => {
    if (error.code !== 'EEXIST') throw error;
  });
  // An iCloud backup would take department data out of Canada.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(ROOT_DIRECTORY);
  return filePath;
}

async function fetchToTemporaryFile(
  config: InternalAxiosRequestConfig,
): Promise<FetchBlobResponse> {
  const headers = config.headers.toJSON(true) as Record<string, string>;
  const task = BlobUtil.config({ fileCache: true, timeout: config.timeout })
    .fetch('GET', axios.getUri(config), headers)
    .progress((loaded, total) =>
      config.onDownloadProgress?.({ loaded, total, bytes: 0, lengthComputable: total > 0 }),
    );
  // On Android, the library applies no read timeout to a download.
  const timer = setTimeout(() => task.cancel(), config.timeout);
  try {
    return await task;
  } catch (error) {
    throw new AxiosError(String(error), AxiosError.ERR_NETWORK, config);
  } finally {
    clearTimeout(timer);
  }
}

async function downloadFile(
  config: InternalAxiosRequestConfig,
  path: string,
): Promise<AxiosResponse> {
  const response = await fetchToTemporaryFile(config);
  const { status } = response.info();
  if (config.validateStatus?.(status)) {
    await fileStorage.deletePath(path);
    await fs.mv(response.path(), await prepareFilePath(path));
    return settleResponse(config, status);
  }
  const problem = await response.text();
  await fs.unlink(response.path());
  return settleResponse(config, status, problem);
}

export const fileStorage: FileStorage = {
  importFile: async (uri, path) => {
    const sourcePath = convertUriToPath(uri);
    await fs.cp(sourcePath, await prepareFilePath(path));
    if (isTemporaryCopy(sourcePath)) await fs.unlink(sourcePath);
  },
  findFile: async path => {
    const filePath = resolveFilePath(path);
    if (!(await fs.exists(filePath))) return undefined;
    return { uri: `file://${filePath}`, byteCount: Number((await fs.stat(filePath)).size) };
  },
  moveFile: async (sourcePath, destinationPath) => {
    await fileStorage.deletePath(destinationPath);
    await fs.mv(resolveFilePath(sourcePath), await prepareFilePath(destinationPath));
  },
  deletePath: path => deleteIfPresent(resolveFilePath(path)),
  deleteSharedCopy: () => deleteIfPresent(SHARED_DIRECTORY),
  createUploadBody: async (path, type) => {
    const body = new FormData();
    body.append('file', { uri: `file://${resolveFilePath(path)}`, name: 'file', type });
    return body;
  },
  createDownloadAdapter: path => config => downloadFile(config, path),
};
