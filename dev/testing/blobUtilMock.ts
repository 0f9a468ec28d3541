/** The part of react-native-blob-util that the app uses, over a map of absolute paths. */
export function createBlobUtilMock() {
  const contentsByPath = new Map();
  const listPathsUnder = path =>
    [...contentsByPath.keys()].filter(stored => `${stored}/`.startsWith(`${path}/`));

  const fs = {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: async path => listPathsUnder(path).length > 0,
    stat: async path => ({ size: contentsByPath.get(path).length }),
    unlink: async path => listPathsUnder(path).forEach(stored => contentsByPath.delete(stored)),
    async mkdir(path) {
      if (await fs.exists(path))
        throw Object.assign(new Error(`${path} exists`), { code: 'EEXIST' });
    },
    async cp(source, destination) {
      // As on iOS, an existing destination is an error.
      if (!contentsByPath.has(source) || contentsByPath.has(destination)) {
        throw new Error(`Cannot copy ${source} to ${destination}`);
      }
      contentsByPath.set(destination, contentsByPath.get(source));
    },
    async mv(source, destination) {
      await fs.cp(source, destination);
      await fs.unlink(source);
    },
  };

  /** Each request stays pending until the test calls its `respond` or `fail`. */
  const requests = [];
  function fetch(_method, url, headers) {
    let fail;
    const task = new Promise((resolve, reject) => {
      fail = () => reject(new Error('Connection lost'));
      const respond = (status, body) => {
        contentsByPath.set('/cache/download', body);
        resolve({
          info: () => ({ status }),
          path: () => '/cache/download',
          text: async () => body,
        });
      };
      requests.push({ url, headers, respond, fail });
    });
    return Object.assign(task, { progress: () => task, cancel: fail });
  }

  return {
    fs,
    ios: { excludeFromBackupKey: async () => {} },
    config: () => ({ fetch }),
    contentsByPath,
    requests,
  };
}
