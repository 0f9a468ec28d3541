import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { createImage, PDF_CONTENT, uploadFile } from '../../../test/testMedia.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { DAY_MS } from '../../time/duration.ts';
import { MAX_MEDIA_BYTES } from './schemas.ts';

const server = setUpTestServer();
let department, admin;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
});

function postFile(content, fields?) {
  return uploadFile(server, admin, content, fields);
}

async function readStoredImage(image, variant = 'original') {
  const { key } = await expectSuccess(postFile(await image.toBuffer()));
  return sharp((await admin.get(`/media/${key}?variant=${variant}`)).body).metadata();
}

function setProfilePhoto(member, photoKey) {
  return member.put(`/members/${member.id}/photo`, { photoKey });
}

describe('upload', () => {
  test.each(['jpeg', 'png', 'webp'])('recognizes %s by its content', async format => {
    const response = await postFile(await createImage().toFormat(format).toBuffer());
    expect(response).toMatchObject({ status: 201, body: { contentType: `image/${format}` } });
  });

  test('returns a PDF unchanged', async () => {
    const { key } = await expectSuccess(postFile(PDF_CONTENT));
    expect((await admin.get(`/media/${key}`)).body).toEqual(PDF_CONTENT);
  });

  test('keeps an accented file name', async () => {
    const { key } = await expectSuccess(postFile(PDF_CONTENT, { fileName: 'Plan d’école.pdf' }));
    expect((await admin.get(`/media/${key}/metadata`)).body.fileName).toBe('Plan d’école.pdf');
  });

  test('applies the EXIF orientation', async () => {
    const image = createImage(1200, 800).jpeg().withMetadata({ orientation: 6 });
    expect(await readStoredImage(image)).toMatchObject({ width: 800, height: 1200 });
  });

  test('removes the EXIF location', async () => {
    const location = { GPSLatitudeRef: 'N', GPSLatitude: '45/1 30/1 0/1' };
    const stored = await readStoredImage(createImage().jpeg().withExif({ IFD3: location }));
    expect(stored.exif).toBeUndefined();
  });

  test('creates a thumbnail', async () => {
    const thumbnail = await readStoredImage(createImage(1200, 900).jpeg(), 'thumbnail');
    expect(thumbnail).toMatchObject({ width: 400, height: 300 });
  });

  test('keeps the first file of a key', async () => {
    const key = randomUUID();
    const first = await expectSuccess(postFile(PDF_CONTENT, { key }));
    const second = await expectSuccess(postFile(await createImage().png().toBuffer(), { key }));
    expect(second).toEqual(first);
  });

  test('accepts concurrent retries of one key', async () => {
    const key = randomUUID();
    const responses = await Promise.all([1, 2, 3].map(() => postFile(PDF_CONTENT, { key })));
    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
  });

  test.each([
    ['text declared as a photo', 415, 'unsupported_file_type', () => Buffer.from('<svg></svg>')],
    ['an empty file', 415, 'unsupported_file_type', () => Buffer.alloc(0)],
    [
      'a truncated photo',
      400,
      'image_unreadable',
      async () => (await createImage().jpeg().toBuffer()).subarray(0, 900),
    ],
    [
      'an image over the pixel limit',
      413,
      'image_too_large',
      () => createImage(8100, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
    ],
    [
      'a file over 25 MB',
      413,
      'payload_too_large',
      () => Buffer.concat([PDF_CONTENT], MAX_MEDIA_BYTES + 1),
    ],
  ])('refuses %s', async (_description, status, code, createContent) => {
    expect(await postFile(await createContent())).toMatchObject({ status, body: { code } });
  });

  test('refuses a request without a file', async () => {
    expect((await admin.post('/media', {})).status).toBe(400);
  });
});

describe('access', () => {
  let firefighter;

  beforeEach(async () => {
    firefighter = await department.addMember();
  });

  test('a key whose file has not arrived is not found', async () => {
    const key = randomUUID();
    await expectSuccess(setProfilePhoto(admin, key));
    expect((await firefighter.get(`/media/${key}`)).status).toBe(404);
  });

  test('a file that arrives after its record is readable', async () => {
    const key = randomUUID();
    await expectSuccess(setProfilePhoto(admin, key));
    await expectSuccess(postFile(PDF_CONTENT, { key }));
    expect((await firefighter.get(`/media/${key}`)).status).toBe(200);
  });

  test('a file that no record names is private to its uploader', async () => {
    const { key } = await expectSuccess(postFile(PDF_CONTENT));
    expect((await firefighter.get(`/media/${key}`)).status).toBe(403);
  });

  test("a record cannot name another member's key", async () => {
    const { key } = await expectSuccess(postFile(PDF_CONTENT));
    expect((await setProfilePhoto(firefighter, key)).body.code).toBe('media_key_taken');
  });

  test("a member cannot supply the file of another member's key", async () => {
    const key = randomUUID();
    await expectSuccess(setProfilePhoto(admin, key));
    const response = await uploadFile(server, firefighter, PDF_CONTENT, { key });
    expect(response.body.code).toBe('media_key_taken');
  });

  test('another department does not find the file', async () => {
    const { key } = await expectSuccess(postFile(PDF_CONTENT));
    await expectSuccess(setProfilePhoto(admin, key));
    const other = await createTestDepartment(server);
    expect((await other.admin.get(`/media/${key}`)).status).toBe(404);
  });
});

describe('retention', () => {
  async function getStatusAfterDays(key, dayCount) {
    await server.dependencies.database.pool.query('UPDATE sessions SET refreshed_at = $1', [
      new Date(Date.now() + dayCount * DAY_MS),
    ]);
    await server.advanceClock(dayCount * DAY_MS);
    await expectSuccess(admin.post('/daily-check'));
    return (await admin.get(`/media/${key}`)).status;
  }

  test('a file that a record names is kept', async () => {
    const { key } = await expectSuccess(postFile(PDF_CONTENT));
    await expectSuccess(setProfilePhoto(admin, key));
    expect(await getStatusAfterDays(key, 91)).toBe(200);
  });

  test.each([
    [89, 200],
    [91, 404],
  ])('a file removed from its record %i days ago gives status %i', async (dayCount, expected) => {
    const { key } = await expectSuccess(postFile(PDF_CONTENT));
    await expectSuccess(setProfilePhoto(admin, key));
    await expectSuccess(setProfilePhoto(admin, null));
    expect(await getStatusAfterDays(key, dayCount)).toBe(expected);
  });
});
