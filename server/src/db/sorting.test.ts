import { beforeEach, expect, test } from 'vitest';
import { addAsset, listItems } from '../../test/testAssets.ts';
import { createTestDepartment, expectSuccess } from '../../test/testDepartment.ts';
import { addPpeItem } from '../../test/testPpe.ts';
import { setUpTestServer } from '../../test/testServer.ts';
import { assetListQuerySchema } from '../modules/assets/schemas.ts';
import { buildingListQuerySchema } from '../modules/buildings/schemas.ts';
import { memberListQuerySchema } from '../modules/members/schemas.ts';
import { ppeListQuerySchema } from '../modules/ppe/schemas.ts';

const server = setUpTestServer();
let department, admin;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
});

async function listValues(path, field) {
  return (await listItems(admin, path)).map(item => item[field]);
}

async function addAssetsWithDueDates() {
  const maintenanceIntervalDays = 90;
  await addAsset(department, { name: 'A' });
  await addAsset(department, { name: 'B', maintenanceIntervalDays, lastMaintenance: '2026-12-01' });
  await addAsset(department, { name: 'C', maintenanceIntervalDays, lastMaintenance: '2026-11-01' });
}

test.each([
  ['asc', ['C', 'B', 'A']],
  ['desc', ['B', 'C', 'A']],
])('a row without a value comes last in %s order', async (order, expectedNames) => {
  await addAssetsWithDueDates();

  expect(await listValues(`/assets?sort=nextDue&order=${order}`, 'name')).toEqual(expectedNames);
});

test('the order applies to the whole list, not to one page', async () => {
  await addAssetsWithDueDates();

  expect(await listValues('/assets?sort=nextDue&limit=1', 'name')).toEqual(['C']);
});

test('names are sorted without regard to accents or case', async () => {
  for (const name of ['Fourgon', 'Échelle', 'détecteur']) await addAsset(department, { name });

  expect(await listValues('/assets?sort=name', 'name')).toEqual([
    'détecteur',
    'Échelle',
    'Fourgon',
  ]);
});

test('risk levels are sorted by severity', async () => {
  for (const riskLevel of ['high', 'very_high', 'low']) {
    await expectSuccess(admin.post('/buildings', { address: `1, rue ${riskLevel}`, riskLevel }));
  }

  const riskLevels = await listValues('/buildings?sort=riskLevel&order=desc', 'riskLevel');

  expect(riskLevels).toEqual(['very_high', 'high', 'low']);
});

test('a PPE item past its retirement date is sorted as retired', async () => {
  await addPpeItem(department, { serial: 'OLD', manufactureDate: '2016-01-01' });
  await addPpeItem(department, { serial: 'NEW', manufactureDate: '2026-01-01' });

  expect(await listValues('/ppe?sort=status', 'status')).toEqual(['in_service', 'retired']);
});

const SORTED_PATHS = Object.entries({
  '/members': memberListQuerySchema,
  '/assets': assetListQuerySchema,
  '/ppe': ppeListQuerySchema,
  '/buildings': buildingListQuerySchema,
}).flatMap(([path, { shape }]) => shape.sort.unwrap().options.map(key => `${path}?sort=${key}`));

test('every documented sort key is accepted', async () => {
  for (const path of SORTED_PATHS) expect((await admin.get(path)).status, path).toBe(200);
});
