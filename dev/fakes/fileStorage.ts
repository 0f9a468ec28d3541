import { getPlatform } from '../../src/platform';
import type { FileStorage } from '../../src/platform/media';

export interface FakeFileStorage extends FileStorage {
  /** Each file's content: the imported URI, or the in-memory API's response. */
  contentsByPath: Map<string, string>;
  isFull: boolean;
}

export function createFakeFileStorage(): FakeFileStorage {
  const contentsByPath = new Map<string, string>();

  function writeFile(path: string, content: string): void {
    if (storage.isFull) throw new Error(`No space left to write ${path}`);
    contentsByPath.set(path, content);
  }

  function readFile(path: string): string {
    const content = contentsByPath.get(path);
    if (content === undefined) throw new Error(`No stored file at path ${path}`);
    return content;
  }

  const storage: FakeFileStorage = {
    contentsByPath,
    isFull: false,
    importFile: async (uri, path) => writeFile(path, uri),
    findFile: async path =>
      contentsByPath.has(path)
        ? { uri: `file:///${path}`, byteCount: readFile(path).length }
        : undefined,
    moveFile: async (sourcePath, destinationPath) => {
      contentsByPath.set(destinationPath, readFile(sourcePath));
      contentsByPath.delete(sourcePath);
    },
    deletePath: async path => {
      for (const stored of contentsByPath.keys()) {
        if (`${stored}/`.startsWith(`${path}/`)) contentsByPath.delete(stored);
      }
    },
    deleteSharedCopy: () => Promise.resolve(),
    createUploadBody: async path => {
      const body = new FormData();
      body.append('file', readFile(path));
      return body;
    },
    createDownloadAdapter: path => async config => {
      const { httpAdapter } = getPlatform();
      if (httpAdapter === 'xhr') throw new Error('The fake file storage needs the in-memory API');
      const response = await httpAdapter(config);
      writeFile(path, String(response.data));
      return response;
    },
  };
  return storage;
}
