import axios from 'axios';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { settleResponse } from '../../../src/platform/httpResponse';
import type { FileStorage } from '../../../src/platform/media';

const store = createStore('tocsin-files', 'files');
const objectUrlsByPath = new Map<string, string>();

function revokeObjectUrl(path: string): void {
  const url = objectUrlsByPath.get(path);
  if (url) URL.revokeObjectURL(url);
  objectUrlsByPath.delete(path);
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, store);
  if (!blob) throw new Error(`No stored file at path ${path}`);
  return blob;
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await set(path, blob, store);
  revokeObjectUrl(path);
}

async function deleteBlob(path: string): Promise<void> {
  await del(path, store);
  revokeObjectUrl(path);
}

export const fileStorage: FileStorage = {
  importFile: async (uri, path) => {
    await writeBlob(path, await (await fetch(uri)).blob());
    URL.revokeObjectURL(uri);
  },
  findFile: async path => {
    const blob = await get<Blob>(path, store);
    if (!blob) return undefined;
    const uri = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlsByPath.set(path, uri);
    return { uri, byteCount: blob.size };
  },
  moveFile: async (sourcePath, destinationPath) => {
    await writeBlob(destinationPath, await readBlob(sourcePath));
    await del(sourcePath, store);
    // A view may be displaying the file, so its object URL stays valid.
    const url = objectUrlsByPath.get(sourcePath);
    if (url) objectUrlsByPath.set(destinationPath, url);
    objectUrlsByPath.delete(sourcePath);
  },
  deletePath: async path => {
    const storedPaths = await keys<string>(store);
    await Promise.all(
      storedPaths.filter(stored => `${stored}/`.startsWith(`${path}/`)).map(deleteBlob),
    );
  },
  // A download goes straight to the user's own directory.
  deleteSharedCopy: () => Promise.resolve(),
  createUploadBody: async path => {
    const body = new FormData();
    body.append('file', await readBlob(path));
    return body;
  },
  createDownloadAdapter: path => async config => {
    const sendRequest = axios.getAdapter('xhr');
    const { status, data } = await sendRequest({
      ...config,
      responseType: 'blob',
      validateStatus: null,
    });
    if (!config.validateStatus?.(status)) return settleResponse(config, status, await data.text());
    await writeBlob(path, data);
    return settleResponse(config, status);
  },
};
