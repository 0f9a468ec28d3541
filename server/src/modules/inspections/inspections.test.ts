import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { addAsset, listItems, putInspection, readAsset } from '../../../test/testAssets.ts';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
const MINOR_DEFECT = { item: 'Radio', ok: false, severity: 'minor', note: 'Grésille' };
let department, admin, asset;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
  asset = await addAsset(department);
});

function saveInspection(fields) {
  return expectSuccess(putInspection(admin, asset, fields));
}

async function readStatus() {
  return (await readAsset(admin, asset)).status;
}

describe('result', () => {
  test.each([
    ['pass', 'in_service'],
    ['deficiency', 'in_service'],
    ['fail', 'out_of_service'],
  ])('%s leaves the asset %s', async (result, expectedStatus) => {
    await saveInspection({ result });
    expect(await readStatus()).toBe(expectedStatus);
  });

  test('a pass does not return a failed asset to service', async () => {
    await saveInspection({ result: 'fail' });
    await saveInspection({ result: 'pass' });
    expect(await readStatus()).toBe('out_of_service');
  });

  test("a failure alerts only the officers of the asset's station", async () => {
    const officer = await department.addMember({ role: 'officer' });
    const stationIds = [(await department.addStation()).id];
    const otherOfficer = await department.addMember({ role: 'officer', stationIds });
    await saveInspection({ result: 'fail' });
    expect(await listItems(officer, '/alerts')).toMatchObject([
      { title: 'Hors service : Autopompe 201' },
    ]);
    expect(await listItems(otherOfficer, '/alerts')).toEqual([]);
  });

  test.each([
    [
      'a major defect without a failure',
      { checklist: [{ ...MINOR_DEFECT, severity: 'major' }] },
      'invalid_request',
    ],
    ['no result', { result: null }, 'invalid_request'],
    ['a future date', { date: '2027-01-11' }, 'inspection_date_in_future'],
    ['an unknown target', { targetId: randomUUID() }, 'not_found'],
  ])('%s is refused', async (_, fields, code) => {
    expect((await putInspection(admin, asset, fields)).body.code).toBe(code);
  });
});

describe('late sync', () => {
  async function returnToService() {
    await expectSuccess(admin.patch(`/assets/${asset.id}`, { status: 'out_of_service' }));
    await expectSuccess(admin.patch(`/assets/${asset.id}`, { status: 'in_service' }));
    await server.setClock('2027-01-12T09:00:00-05:00');
  }

  test('a failure takes effect even after a later pass', async () => {
    await saveInspection({ result: 'pass' });
    await saveInspection({ result: 'fail', date: '2027-01-06', editedAt: '2027-01-06T10:00' });
    expect(await readStatus()).toBe('out_of_service');
  });

  test.each([
    ['before', '2027-01-09T08:00', 'in_service'],
    ['after', '2027-01-09T10:00', 'out_of_service'],
  ])(
    'a failure found %s a return to service, at %s, leaves the asset %s',
    async (_, editedAt, expectedStatus) => {
      await returnToService();
      await saveInspection({ result: 'fail', editedAt });
      expect(await readStatus()).toBe(expectedStatus);
    },
  );

  test('editing the notes of a repaired failure keeps the asset in service', async () => {
    const { entity } = await saveInspection({ result: 'fail', editedAt: '2027-01-09T08:00' });
    await returnToService();
    await saveInspection({ id: entity.id, result: 'fail', notes: 'Vanne no 2' });
    expect(await readStatus()).toBe('in_service');
  });

  test('an evening inspection keeps its date in the department', async () => {
    await server.setClock('2027-01-16T09:00:00-05:00');
    const { entity } = await saveInspection({
      date: '2027-01-15',
      editedAt: '2027-01-16T02:30:00Z',
    });
    expect(entity).toMatchObject({ date: '2027-01-15', inspectedAt: '2027-01-15T21:30:00-05:00' });
  });
});

describe('queued write', () => {
  test('concurrent retries give one inspection, one deficiency and one alert', async () => {
    const write = { id: randomUUID(), result: 'fail', editedAt: '2027-01-09T08:00' };
    const results = await Promise.all([1, 2, 3, 4].map(() => saveInspection(write)));
    expect(results.map(({ applied }) => applied)).toEqual([true, true, true, true]);
    for (const path of ['/inspections', '/deficiencies', '/alerts']) {
      expect(await listItems(admin, path), path).toHaveLength(1);
    }
  });

  test('an older edit loses', async () => {
    const id = randomUUID();
    await saveInspection({ id, notes: 'Second', editedAt: '2027-01-09T08:30' });
    const result = await saveInspection({ id, notes: 'Premier', editedAt: '2027-01-09T08:00' });
    expect(result).toMatchObject({ applied: false, entity: { notes: 'Second' } });
  });

  test('an inspection cannot move to another target', async () => {
    const { entity } = await saveInspection();
    const response = await putInspection(admin, await addAsset(department), { id: entity.id });
    expect(response.status).toBe(409);
  });
});

describe('permissions', () => {
  const allowFirefighters = () =>
    expectSuccess(admin.patch('/departments/current', { firefightersCanInspect: true }));

  test('a firefighter cannot inspect by default', async () => {
    expect((await putInspection(await department.addMember(), asset)).status).toBe(403);
  });

  test("the setting lets a firefighter inspect their station's assets", async () => {
    await allowFirefighters();
    expect((await putInspection(await department.addMember(), asset)).status).toBe(200);
  });

  test.each(['officer', 'firefighter'])('the %s of another station cannot inspect', async role => {
    await allowFirefighters();
    const member = await department.addMember({
      role,
      stationIds: [(await department.addStation()).id],
    });
    expect((await putInspection(member, asset)).status).toBe(403);
  });

  test("a firefighter cannot replace someone else's inspection", async () => {
    await allowFirefighters();
    const { entity } = await saveInspection({ editedAt: '2027-01-09T08:00' });
    expect(
      (await putInspection(await department.addMember(), asset, { id: entity.id })).status,
    ).toBe(403);
  });

  test('another department cannot read an inspection', async () => {
    const { entity } = await saveInspection();
    const other = await createTestDepartment(server);
    expect((await other.admin.get(`/inspections/${entity.id}`)).status).toBe(404);
  });
});
