import { buffer } from 'node:stream/consumers';
import { expect } from 'vitest';
import yauzl from 'yauzl';

export async function requestDownload(server, member, path) {
  return fetch(`${server.url}/api${path}`, {
    headers: { Authorization: `Bearer ${await member.createAccessToken()}` },
  });
}

export async function downloadFile(server, member, path) {
  const response = await requestDownload(server, member, path);
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

/** The content of each entry of a ZIP archive, by name. */
export async function readArchive(content) {
  const archive = await yauzl.fromBufferPromise(content);
  const entries = {};
  for await (const entry of archive.eachEntry()) {
    entries[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
  }
  return entries;
}
