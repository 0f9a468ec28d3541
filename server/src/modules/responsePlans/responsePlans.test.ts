import { beforeEach, describe, expect, test } from 'vitest';
import { readPdfPages } from '../../../test/exportReaders.ts';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { PDF_CONTENT, uploadFile } from '../../../test/testMedia.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
const ORIGIN = { lat: 60, lng: -112 };
let department, admin, building;

function addBuilding(fields = {}, member = admin) {
  return expectSuccess(
    member.post('/buildings', { address: '1, rue A', riskLevel: 'high', ...fields }),
  );
}

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
  building = await addBuilding(ORIGIN);
});

function postPlan(fields = {}, member = admin) {
  return member.post('/plans', { title: 'Aréna', buildingId: building.id, ...fields });
}

function addPlan(fields?) {
  return expectSuccess(postPlan(fields));
}

function addWaterPoint(fields = {}, member = admin) {
  return expectSuccess(member.post('/water-points', { kind: 'hydrant', ...ORIGIN, ...fields }));
}

describe('nearest water points', () => {
  test('are ordered by ground distance, not by degrees', async () => {
    await addWaterPoint({ number: 'north', lat: 60.002 });
    await addWaterPoint({ number: 'east', lng: -111.997 });
    expect((await addPlan()).nearestWaterPoints).toMatchObject([
      { number: 'east', distanceMetres: 167 },
      { number: 'north', distanceMetres: 222 },
    ]);
  });

  test('are the five closest', async () => {
    for (const step of [6, 1, 5, 2, 4, 3])
      await addWaterPoint({ number: `${step}`, lat: 60 + step / 100 });
    const { nearestWaterPoints } = await addPlan();
    expect(nearestWaterPoints.map(point => point.number)).toEqual(['1', '2', '3', '4', '5']);
  });

  test.each(['restricted', 'out_of_service'])('exclude a point that is %s', async status => {
    await addWaterPoint({ status });
    expect((await addPlan()).nearestWaterPoints).toEqual([]);
  });

  test("exclude another department's points", async () => {
    await addWaterPoint({}, (await createTestDepartment(server)).admin);
    expect((await addPlan()).nearestWaterPoints).toEqual([]);
  });

  test('are empty for a building without coordinates', async () => {
    await addWaterPoint();
    const { id } = await addBuilding();
    expect((await addPlan({ buildingId: id })).nearestWaterPoints).toEqual([]);
  });
});

test("a firefighter can read a plan's file", async () => {
  const { key } = await expectSuccess(uploadFile(server, admin, PDF_CONTENT));
  const { files } = await addPlan({ fileKeys: [key] });
  const firefighter = await department.addMember();
  expect((await firefighter.get(`/media/${files[0].key}`)).status).toBe(200);
});

test('the printable plan has its sections and its nearest water', async () => {
  await addWaterPoint({ number: '101', lat: 60.002, flowLpm: 3900 });
  const { id } = await addPlan({ hazards: 'Ammoniac' });
  const [text] = await readPdfPages(await expectSuccess(admin.get(`/plans/${id}/pdf`)));
  expect(text).toMatch(/Matières dangereuses Ammoniac.*Borne d’incendie 101 222 m 3 900 L\/min/);
});

test('an edit replaces the linked buildings', async () => {
  const [garage, shed] = [await addBuilding(), await addBuilding()];
  const { id } = await addPlan({ linkedBuildingIds: [garage.id] });
  const response = await admin.patch(`/plans/${id}`, { linkedBuildingIds: [shed.id] });
  expect(response.body.linkedBuildings).toMatchObject([{ id: shed.id }]);
});

test("another department's building cannot be linked", async () => {
  const { id } = await addBuilding({}, (await createTestDepartment(server)).admin);
  expect((await postPlan({ linkedBuildingIds: [id] })).status).toBe(404);
});

test.each([
  ['2027-01-09', false],
  ['2027-01-08', true],
])('a review date of %s gives reviewOverdue %s', async (reviewDate, reviewOverdue) => {
  expect(await addPlan({ reviewDate })).toMatchObject({ reviewOverdue });
});

test('an officer cannot create a plan', async () => {
  expect((await postPlan({}, await department.addMember({ role: 'officer' }))).status).toBe(403);
});
