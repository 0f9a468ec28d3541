import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipArchive, type ZipEntryData } from 'archiver';

/** Resolves once the reader has taken the entry, and rejects if the reader disconnects. */
export type AppendEntry = (
  entry: ZipEntryData,
  content: AsyncIterable<string | Buffer>,
) => Promise<void>;

/** A ZIP stream that `writeEntries` fills one entry at a time, at the pace of its reader. */
export function createArchiveStream(
  writeEntries: (appendEntry: AppendEntry) => Promise<void>,
): Readable {
  const archive = new ZipArchive();
  const controller = new AbortController();
  const { signal } = controller;
  archive.on('close', () => controller.abort());

  const appendEntry: AppendEntry = async (entry, content) => {
    const entryStream = new PassThrough();
    archive.append(entryStream, entry);
    await Promise.all([
      once(archive, 'entry', { signal }),
      pipeline(content, entryStream, { signal }),
    ]);
  };

  writeEntries(appendEntry)
    .then(() => archive.finalize())
    .catch((error: Error) => archive.destroy(error));
  return archive;
}
