import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer, TEST_START } from '../../../test/testServer.ts';
import { runInDepartment } from '../../db/departmentScope.ts';
import { HOUR_MS } from '../../time/duration.ts';
import { getUnusableWaterPoints } from './dashboardService.ts';
import { getFlowClass } from './flowClass.ts';

const server = setUpTestServer();
let department, admin, point, path;

function postWaterPoint(fields = {}, member = admin) {
  return member.post('/water-points', { kind: 'dry_hydrant', lat: 45.5, lng: -75.7, ...fields });
}

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
  point = await expectSuccess(postWaterPoint({ number: 'BS-01', stationId: department.stationId }));
  path = `/water-points/${point.id}`;
});

function putInspection(fields = {}, member = admin, id = randomUUID()) {
  return member.put(`/inspections/${id}`, {
    targetType: 'water_point',
    targetId: point.id,
    date: '2027-01-09',
    result: 'pass',
    editedAt: new Date().toISOString(),
    ...fields,
  });
}

function reloadPoint() {
  return expectSuccess(admin.get(path));
}

function addFlowTest(date, flowLpm) {
  return expectSuccess(admin.post(`${path}/flow-tests`, { date, flowLpm }));
}

describe('coordinates', () => {
  test.each([
    [41.6, -141],
    [83.2, -52.6],
  ])('%d, %d, on the limit of Canada, are accepted', async (lat, lng) => {
    expect((await postWaterPoint({ lat, lng })).status).toBe(201);
  });

  test.each([
    [-123.1, 49.3, 'coordinates_swapped'],
    [45.5, 75.7, 'coordinates_unsigned'],
    [41.59, -75.7, 'coordinates_outside_canada'],
    [45.5, -52.59, 'coordinates_outside_canada'],
  ])('%d, %d are refused as %s', async (lat, lng, code) => {
    expect((await postWaterPoint({ lat, lng })).body).toMatchObject({ status: 400, code });
  });

  test('are checked when only one of them is edited', async () => {
    expect((await admin.patch(path, { lat: 10 })).body.code).toBe('coordinates_outside_canada');
  });
});

describe('flow', () => {
  test.each([
    [5700, 'AA'],
    [5699, 'A'],
    [3800, 'A'],
    [1900, 'B'],
    [0, 'C'],
    [null, null],
  ])('of %s L/min has class %s', (flowLpm, flowClass) => {
    expect(getFlowClass(flowLpm)).toBe(flowClass);
  });

  test('is that of the latest test, whatever the order of entry', async () => {
    await addFlowTest('2026-09-01', 4000);
    await addFlowTest('2025-09-01', 1000);
    expect(await reloadPoint()).toMatchObject({ flowLpm: 4000, nextFlowTest: '2027-09-01' });
  });

  test('returns to unknown when its only test is deleted', async () => {
    const { id } = await addFlowTest('2026-09-01', 4000);
    await admin.delete(`${path}/flow-tests/${id}`);
    expect((await reloadPoint()).flowLpm).toBeNull();
  });

  test('measured in an inspection that is then edited appears once in the history', async () => {
    const id = randomUUID();
    await putInspection({ details: { flowLpm: 200 } }, admin, id);
    await server.advanceClock(HOUR_MS);
    await putInspection({ details: { flowLpm: 2000 } }, admin, id);
    expect((await admin.get(`${path}/flow-tests`)).body.items).toMatchObject([{ flowLpm: 2000 }]);
  });
});

test('a dry hydrant is due three months after its inspection', async () => {
  await putInspection();
  expect((await reloadPoint()).nextInspection).toBe('2027-04-09');
});

describe('a failed inspection', () => {
  test('takes the point out of service', async () => {
    await putInspection({ result: 'fail' });
    expect((await reloadPoint()).status).toBe('out_of_service');
  });

  test('restricts the point when the inspector chooses so', async () => {
    await putInspection({ result: 'fail', details: { failureStatus: 'restricted' } });
    expect((await reloadPoint()).status).toBe('restricted');
  });

  test("alerts the administrators and the officers of the point's station", async () => {
    const officer = await department.addMember({ role: 'officer' });
    await department.addMember({
      role: 'officer',
      stationIds: [(await department.addStation()).id],
    });
    await putInspection({ result: 'fail' });
    await server.runDueJobs();
    const recipientIds = server.pushGateway.sends.map(send => send.memberId);
    expect(recipientIds.toSorted()).toEqual([admin.id, officer.id].toSorted());
  });

  test('is not undone by a later pass', async () => {
    await putInspection({ result: 'fail', date: '2027-01-08' });
    await putInspection();
    expect((await reloadPoint()).status).toBe('out_of_service');
  });

  test('that syncs after a later return to service changes nothing', async () => {
    await putInspection({ result: 'fail' });
    await server.advanceClock(HOUR_MS);
    await admin.post(`${path}/return-to-service`);
    await expectSuccess(putInspection({ result: 'fail', editedAt: TEST_START }));
    expect((await reloadPoint()).status).toBe('usable');
  });

  test('puts the point on the dashboard', async () => {
    await putInspection({ result: 'fail' });
    const summary = await runInDepartment(server.dependencies, department.id, context =>
      getUnusableWaterPoints(context, {}),
    );
    expect(summary).toMatchObject({ totalCount: 1, items: [{ id: point.id }] });
  });
});

test('a return to service closes the corrected deficiencies', async () => {
  await putInspection({ result: 'fail' });
  const [{ id }] = (await admin.get('/deficiencies')).body.items;
  await admin.post(`${path}/return-to-service`, {
    resolvedDeficiencyIds: [id],
    resolution: 'Dégelée',
  });
  expect((await admin.get('/deficiencies')).body.items).toMatchObject([
    { status: 'resolved', resolution: 'Dégelée' },
  ]);
});

test("an unusable point without a station is on every station's dashboard", async () => {
  await expectSuccess(postWaterPoint({ status: 'out_of_service' }));
  const summary = await runInDepartment(server.dependencies, department.id, context =>
    getUnusableWaterPoints(context, { stationId: department.stationId }),
  );
  expect(summary.totalCount).toBe(1);
});

describe('permissions', () => {
  test.each([
    ['prevention', 200],
    ['officer', 200],
    ['firefighter', 403],
  ])('an inspection by a member with role %s gives %i', async (role, status) => {
    expect((await putInspection({}, await department.addMember({ role }))).status).toBe(status);
  });

  test("an officer cannot inspect another station's point", async () => {
    const stationIds = [(await department.addStation()).id];
    const officer = await department.addMember({ role: 'officer', stationIds });
    expect((await putInspection({}, officer)).status).toBe(403);
  });

  test('an officer cannot create a point', async () => {
    const officer = await department.addMember({ role: 'officer' });
    expect((await postWaterPoint({}, officer)).status).toBe(403);
  });
});
