import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { ROAD_FILE } from '../../../test/testTiles.ts';

const server = setUpTestServer();
/** The road of ROAD_FILE crosses this tile at mid-height. */
const TILE = '16/18980/23445';
let department, admin, streetMap;

async function uploadRoads(content, member = admin) {
  const accessToken = await member.createAccessToken();
  const request = server.createRequest().post('/street-maps').auth(accessToken, { type: 'bearer' });
  return request.attach('file', Buffer.from(content), 'rues.geojson');
}

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
  streetMap = await expectSuccess(uploadRoads(ROAD_FILE));
});

function requestTile(tile, member = admin) {
  return member.get(`/street-maps/${streetMap.id}/tiles/${tile}`);
}

async function readAlpha(tile, left, top) {
  const image = sharp((await requestTile(tile)).body).ensureAlpha();
  const [, , , alpha] = await image.extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return alpha;
}

async function isTileCached() {
  const storagePath = `${department.id}/tiles/${streetMap.id}/${TILE}.png`;
  const file = await server.dependencies.mediaStorage.openFile(storagePath);
  file?.destroy();
  return file !== undefined;
}

test('a road is drawn at its position on a transparent background', async () => {
  expect(await readAlpha(TILE, 2, 256)).toBeGreaterThan(250);
  expect(await readAlpha(TILE, 2, 230)).toBe(0);
});

test('a street name is drawn in dark text', async () => {
  const image = await sharp((await requestTile(TILE)).body)
    .flatten({ background: 'white' })
    .toBuffer();
  expect((await sharp(image).stats()).channels[0].min).toBeLessThan(100);
});

test('a tile without roads is transparent', async () => {
  expect(await readAlpha('16/100/100', 0, 0)).toBe(0);
});

test('a rendered tile is cached', async () => {
  await requestTile(TILE);
  expect(await isTileCached()).toBe(true);
});

test('a new upload deletes the cached tiles of the previous one', async () => {
  await requestTile(TILE);
  await uploadRoads(ROAD_FILE);
  await server.runDueJobs();
  expect(await isTileCached()).toBe(false);
});

test('a refused upload keeps the current street map', async () => {
  expect((await uploadRoads('<kml/>')).body.code).toBe('road_file_invalid');
  expect((await admin.get('/street-maps')).body.items).toEqual([streetMap]);
});

test('only an administrator can upload roads', async () => {
  const member = await department.addMember({ role: 'prevention' });
  expect((await uploadRoads(ROAD_FILE, member)).status).toBe(403);
});

test("another department's cached tile is not found", async () => {
  await requestTile(TILE);
  const other = await createTestDepartment(server);
  expect((await requestTile(TILE, other.admin)).status).toBe(404);
});

test('a zoom outside the street levels is refused', async () => {
  expect((await requestTile('3/2/2')).status).toBe(400);
});
