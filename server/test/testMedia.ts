import sharp from 'sharp';
import { expectSuccess } from './testDepartment.ts';

export const PDF_CONTENT = Buffer.from('%PDF-1.4\n%%EOF\n');

export function createImage(width = 1200, height = 800) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Posts `content` as `member`, always declared as a JPEG named photo.jpg. */
export async function uploadFile(server, member, content, fields = {}) {
  const accessToken = await member.createAccessToken();
  return server
    .createRequest()
    .post('/media')
    .auth(accessToken, { type: 'bearer' })
    .field(fields)
    .attach('file', content, 'photo.jpg');
}

/** Adds a PDF to the member's own documents, and returns its key. */
export async function addMemberDocument(server, member, fileName) {
  const { key } = await expectSuccess(uploadFile(server, member, PDF_CONTENT, { fileName }));
  await expectSuccess(
    member.post('/member-documents', { memberId: member.id, title: fileName, documentKey: key }),
  );
  return key;
}
