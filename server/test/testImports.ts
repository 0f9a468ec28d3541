import { expectSuccess } from './testDepartment.ts';

/** `content` is a buffer, a string or an array of lines. */
export async function uploadImportFile(server, member, entityType, content) {
  const accessToken = await member.createAccessToken();
  return server
    .createRequest()
    .post('/imports')
    .auth(accessToken, { type: 'bearer' })
    .field('entityType', entityType)
    .attach('file', Buffer.from(Array.isArray(content) ? content.join('\n') : content), 'liste');
}

export function previewImport(server, member, entityType, content) {
  return expectSuccess(uploadImportFile(server, member, entityType, content));
}

/** Uploads a file, applies `settings` and commits. */
export async function importFile(server, member, entityType, content, settings?) {
  const { id } = await previewImport(server, member, entityType, content);
  if (settings) await expectSuccess(member.patch(`/imports/${id}`, settings));
  return expectSuccess(member.post(`/imports/${id}/commit`));
}

export async function downloadFile(server, member, path) {
  const accessToken = await member.createAccessToken();
  return expectSuccess(
    server.createRequest().get(path).auth(accessToken, { type: 'bearer' }).responseType('blob'),
  );
}

export async function listItems(member, path) {
  return (await expectSuccess(member.get(path))).items;
}
