import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { assertByteCount } from '../limits.ts';

export interface ArchiveEntry {
  name: string;
  content: Buffer;
}

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);

export function isArchive(content: Buffer): boolean {
  return content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** Checks each declared size before inflating. yauzl fails an entry that exceeds its own. */
export async function extractArchive(content: Buffer): Promise<ArchiveEntry[]> {
  const archive = await yauzl.fromBufferPromise(content);
  const entries: ArchiveEntry[] = [];
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
    assertByteCount(byteCount);
    const stream = await archive.openReadStreamPromise(entry);
    entries.push({ name: entry.fileName, content: await buffer(stream) });
  }
  return entries;
}
