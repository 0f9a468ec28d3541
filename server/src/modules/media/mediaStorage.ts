import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

/** `storagePath` is a relative path that the server builds from ids, never from a file name. */
export interface MediaStorage {
  writeFile(storagePath: string, content: Buffer): Promise<void>;
  /** Resolves to undefined when the file is missing. */
  openFile(storagePath: string): Promise<Readable | undefined>;
  /** Deletes a file, or a directory and its contents. */
  deletePath(storagePath: string): Promise<void>;
}

export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  return {
    writeFile: async (storagePath, content) => {
      const filePath = path.join(mediaDirectory, storagePath);
      // The rename is atomic, so a crash never leaves a partial file at filePath.
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, filePath);
    },
    openFile: async storagePath => {
      try {
        return (await open(path.join(mediaDirectory, storagePath))).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },
    deletePath: storagePath =>
      rm(path.join(mediaDirectory, storagePath), { recursive: true, force: true }),
  };
}
