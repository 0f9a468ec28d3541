import sharp from 'sharp';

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
