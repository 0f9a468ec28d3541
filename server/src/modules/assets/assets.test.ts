import { beforeEach, describe, expect, test } from 'vitest';
import { addAsset, listItems, putInspection, readAsset } from '../../../test/testAssets.ts';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
let department, admin, asset, assetPath;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
  asset = await addAsset(department, {
    lastMaintenance: '2026-10-17',
    maintenanceIntervalDays: 90,
  });
  assetPath = `/assets/${asset.id}`;
});

function postRecord(fields = {}) {
  return admin.post(`${assetPath}/maintenance-records`, {
    scheduleId: asset.schedules[0].id,
    title: 'Entretien préventif',
    date: '2027-01-09',
    ...fields,
  });
}

function addPumpTest(lastMaintenance) {
  const schedule = { name: 'Essai de pompe', intervalDays: 365, lastMaintenance };
  return expectSuccess(admin.post(`${assetPath}/maintenance-schedules`, schedule));
}

describe('due date', () => {
  test.each([
    ['2026-12-31', 'current'],
    ['2027-01-01', 'due_soon'],
    ['2027-01-15', 'due_soon'],
    ['2027-01-16', 'overdue'],
  ])('on the evening of %s, maintenance due on January 15 is %s', async (date, dueStatus) => {
    await server.setClock(`${date}T21:30:00-05:00`);
    expect(await readAsset(admin, asset)).toMatchObject({ nextDue: '2027-01-15', dueStatus });
  });

  test('without a last maintenance, the asset is to be scheduled', async () => {
    expect(await addAsset(department, { maintenanceIntervalDays: 90 })).toMatchObject({
      nextDue: null,
      dueStatus: 'unscheduled',
    });
  });

  test('the asset shows its earliest-due schedule', async () => {
    await addPumpTest('2026-01-10');
    expect(await readAsset(admin, asset)).toMatchObject({
      nextDue: '2027-01-10',
      lastMaintenance: '2026-01-10',
      maintenanceIntervalDays: 365,
    });
  });

  test.each([
    ['scheduled maintenance', {}, '2027-04-09'],
    ['older maintenance', { date: '2026-07-01' }, '2027-01-15'],
    ['a repair', { scheduleId: null }, '2027-01-15'],
  ])('after recording %s (%o), it is %s', async (_, fields, nextDue) => {
    await expectSuccess(postRecord(fields));
    expect((await readAsset(admin, asset)).nextDue).toBe(nextDue);
  });

  test('an inspection does not move it', async () => {
    await expectSuccess(putInspection(admin, asset));
    expect((await readAsset(admin, asset)).nextDue).toBe('2027-01-15');
  });

  test('deleting a record restores it', async () => {
    await admin.delete(`/maintenance-records/${(await expectSuccess(postRecord())).id}`);
    expect((await readAsset(admin, asset)).nextDue).toBe('2027-01-15');
  });

  test('maintenance in the future is refused', async () => {
    expect((await postRecord({ date: '2027-01-10' })).body.code).toBe('maintenance_date_in_future');
  });

  test("a record cannot name another asset's schedule", async () => {
    const other = await addAsset(department, { maintenanceIntervalDays: 90 });
    expect((await postRecord({ scheduleId: other.schedules[0].id })).status).toBe(404);
  });
});

test('an asset 80 days into a 90-day interval is listed as due soon before any daily check', async () => {
  const { id: stationId } = await department.addStation();
  await addAsset(department, {
    stationId,
    lastMaintenance: '2026-10-21',
    maintenanceIntervalDays: 90,
  });
  const { data } = await expectSuccess(admin.get(`/dashboard?stationId=${stationId}`));
  expect(data.dueMaintenance).toMatchObject({
    totalCount: 1,
    overdueCount: 0,
    items: [{ nextDue: '2027-01-19', dueStatus: 'due_soon' }],
  });
});

describe('daily check', () => {
  async function runDailyCheck(date = '2027-01-09') {
    await server.setClock(`${date}T09:00:00-05:00`);
    await expectSuccess(admin.post('/daily-check'));
  }
  const listAlertKinds = async path => (await listItems(admin, path)).map(({ kind }) => kind);

  test('each threshold alerts once', async () => {
    for (const date of ['2027-01-09', '2027-01-15', '2027-01-16', '2027-01-17'])
      await runDailyCheck(date);
    expect(await listAlertKinds('/alerts')).toEqual([
      'maintenance_overdue',
      'maintenance_due_soon',
    ]);
  });

  test('after downtime, only the overdue alert is raised', async () => {
    await runDailyCheck('2027-01-20');
    expect(await listAlertKinds('/alerts')).toEqual(['maintenance_overdue']);
  });

  test('an asset without a last maintenance raises no alert', async () => {
    await addAsset(department, { maintenanceIntervalDays: 90 });
    await runDailyCheck();
    expect(await listItems(admin, '/alerts')).toMatchObject([{ refId: asset.id }]);
  });

  test('maintenance resolves the alert of its own schedule only', async () => {
    await addPumpTest('2026-01-10');
    await runDailyCheck();
    await postRecord();
    expect(await listItems(admin, '/alerts/unread')).toMatchObject([
      { message: 'Essai de pompe, à faire d’ici le 10 janvier 2027.' },
    ]);
  });

  test('an archived asset raises no alert', async () => {
    await admin.patch(assetPath, { archived: true });
    await runDailyCheck();
    expect(await listAlertKinds('/alerts')).toEqual([]);
  });
});

describe('changes', () => {
  test('a return to service closes the repaired deficiencies', async () => {
    await putInspection(admin, asset, { result: 'fail' });
    const [{ id }] = await listItems(admin, '/deficiencies');
    await admin.patch(assetPath, {
      status: 'in_service',
      reason: 'Vanne changée',
      resolvedDeficiencyIds: [id],
    });
    expect(await listItems(admin, '/deficiencies')).toMatchObject([
      { status: 'resolved', resolution: 'Vanne changée' },
    ]);
  });

  test('a return to service resolves the failure alert', async () => {
    await putInspection(admin, asset, { result: 'fail' });
    await admin.patch(assetPath, { status: 'in_service' });
    expect(await listItems(admin, '/alerts')).toMatchObject([{ resolvedAt: expect.any(String) }]);
  });

  test('a transfer is kept in the history', async () => {
    const { id: stationId } = await department.addStation();
    await admin.patch(assetPath, { stationId });
    expect(await listItems(admin, `${assetPath}/events`)).toMatchObject([
      { type: 'transferred', stationId },
    ]);
  });

  test('an officer cannot transfer to a station that they do not manage', async () => {
    const officer = await department.addMember({ role: 'officer' });
    expect(
      (await officer.patch(assetPath, { stationId: (await department.addStation()).id })).status,
    ).toBe(403);
  });

  test("an officer cannot change another station's asset", async () => {
    const officer = await department.addMember({
      role: 'officer',
      stationIds: [(await department.addStation()).id],
    });
    const responses = await Promise.all([
      officer.patch(assetPath, { name: 'Citerne' }),
      officer.post(`${assetPath}/maintenance-records`, { title: 'Freins', date: '2027-01-09' }),
      officer.delete(`/maintenance-schedules/${asset.schedules[0].id}`),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  });

  test('the odometer is the latest reading, whatever the order of arrival', async () => {
    await putInspection(admin, asset, { details: { odometerKm: 42_000 } });
    await postRecord({ date: '2027-01-02', odometerKm: 41_900 });
    expect((await readAsset(admin, asset)).odometerKm).toBe(42_000);
  });
});

test.each([
  ['', ['Autopompe 201', 'Échelle à coulisse']],
  ['search=ECHELLE', ['Échelle à coulisse']],
  ['kind=vehicle', ['Autopompe 201']],
  ['status=out_of_service', ['Échelle à coulisse']],
  ['maintenanceDue=true', ['Autopompe 201']],
  ['archived=true', ['Citerne 6201']],
])('the list for "%s" is %j', async (query, expectedNames) => {
  await addAsset(department, {
    kind: 'equipment',
    name: 'Échelle à coulisse',
    status: 'out_of_service',
  });
  const archived = await addAsset(department, { name: 'Citerne 6201' });
  await admin.patch(`/assets/${archived.id}`, { archived: true });
  expect((await listItems(admin, `/assets?${query}`)).map(({ name }) => name)).toEqual(
    expectedNames,
  );
});
