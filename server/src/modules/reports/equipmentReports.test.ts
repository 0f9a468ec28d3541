import { beforeEach, describe, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
let department;

beforeEach(async () => {
  department = await createTestDepartment(server);
});

function createRecord(path, body) {
  return expectSuccess(department.admin.post(path, body));
}

function getReport(pathAndQuery, client = department.admin) {
  return expectSuccess(client.get(`/reports/${pathAndQuery}`));
}

function addInspection(targetType, target, fields = {}) {
  return createRecord('/inspections', {
    targetType,
    targetId: target.id,
    date: '2027-01-08',
    result: 'pass',
    ...fields,
  });
}

describe('maintenance report', () => {
  const addAsset = fields =>
    createRecord('/assets', {
      stationId: department.stationId,
      kind: 'vehicle',
      name: 'Autopompe 201',
      ...fields,
    });

  test('lists overdue assets first', async () => {
    await addAsset({ lastMaintenance: '2027-01-01', maintenanceIntervalDays: 90 });
    await addAsset({
      name: 'Citerne 601',
      lastMaintenance: '2026-01-01',
      maintenanceIntervalDays: 90,
    });
    expect((await getReport('maintenance')).rows).toMatchObject([
      { dueStatus: 'overdue' },
      { dueStatus: 'current' },
    ]);
  });

  test('sums only the costs of the period', async () => {
    const asset = await addAsset();
    for (const [date, cost] of [
      ['2026-12-31', 500],
      ['2027-01-01', 0.1],
      ['2027-01-09', 0.2],
    ]) {
      await createRecord(`/assets/${asset.id}/maintenance-records`, {
        title: 'Vidange',
        date,
        cost,
      });
    }
    expect((await getReport('maintenance')).totals).toMatchObject({
      maintenanceCount: 2,
      cost: 0.3,
    });
  });
});

describe('PPE report', () => {
  const addItem = () =>
    createRecord('/ppe', {
      type: 'coat',
      serial: 'M-1',
      manufactureDate: '2022-03-01',
      memberId: department.admin.id,
    });

  test('shows an overdue advanced inspection', async () => {
    await addItem();
    expect((await getReport('ppe')).rows).toMatchObject([
      { name: 'Manteau M-1', inspectionStatus: 'overdue' },
    ]);
  });

  test("omits the items of members outside the officer's stations", async () => {
    await addItem();
    const station = await department.addStation();
    expect(
      (
        await getReport(
          'ppe',
          await department.addMember({ role: 'officer', stationIds: [station.id] }),
        )
      ).rows,
    ).toEqual([]);
  });

  test("gives one item's whole history, latest first", async () => {
    const item = await addItem();
    await addInspection('ppe', item, { date: '2025-05-01', details: { level: 'advanced' } });
    expect((await getReport(`ppe?itemId=${item.id}`)).rows).toMatchObject([
      { event: 'Attribution' },
      { event: 'Inspection avancée' },
    ]);
  });
});

describe('prevention report', () => {
  const addBuilding = (address, fields) =>
    createRecord('/buildings', { address, riskLevel: 'very_high', ...fields });

  test('compares the inspections done with those due, by risk level', async () => {
    await addInspection('building', await addBuilding('1, rue du Lac'));
    await addBuilding('2, rue du Lac', { lastInspection: '2025-12-01' });
    await addBuilding('3, rue du Lac', { lastInspection: '2026-12-01' });
    expect((await getReport('prevention')).chart.bars[0]).toEqual({
      label: 'Risque très élevé',
      values: [1, 1],
      valueText: '1 sur 2',
    });
  });

  test('counts open deficiencies', async () => {
    await addInspection('building', await addBuilding('1, rue du Lac'), {
      result: 'deficiency',
      checklist: [{ item: 'Issues dégagées', ok: false }],
    });
    expect((await getReport('prevention')).totals.openDeficiencyCount).toBe(1);
  });

  test('shows a prevention officer the status of each water point', async () => {
    await createRecord('/water-points', {
      kind: 'pond',
      lat: 45.5,
      lng: -75.7,
      status: 'restricted',
    });
    const { rows } = await getReport(
      'prevention',
      await department.addMember({ role: 'prevention' }),
    );
    expect(rows).toMatchObject([{ name: 'Étang', waterStatus: 'restricted' }]);
  });
});
