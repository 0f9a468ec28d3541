import { beforeEach, describe, expect, test } from 'vitest';
import { readPdfPages } from '../../../test/exportReaders.ts';
import { addAsset, listItems } from '../../../test/testAssets.ts';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
let department, admin, asset;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
  asset = await addAsset(department);
});

describe('lookup', () => {
  const findLabels = (client, code) =>
    listItems(client, `/labels?code=${encodeURIComponent(code)}`);

  test("a label's URL finds its asset", async () => {
    const path = `/assets/${asset.id}`;
    expect(await findLabels(admin, `http://tocsin.test${path}`)).toMatchObject([{ path }]);
  });

  test('a serial number matches whatever its case, spaces and hyphens', async () => {
    expect(await findLabels(admin, 'sp 2019')).toMatchObject([{ id: asset.id }]);
  });

  test('an asset without a serial number matches no code', async () => {
    await addAsset(department, { serial: '' });
    expect(await findLabels(admin, '-')).toEqual([]);
  });

  test('a firefighter finds only their own item of a PPE lot', async () => {
    const firefighter = await department.addMember();
    for (const { id: memberId } of [admin, firefighter]) {
      await expectSuccess(
        admin.post('/ppe', {
          type: 'gloves',
          serial: 'LOT-7',
          manufactureDate: '2026-06-01',
          memberId,
        }),
      );
    }
    expect(await findLabels(firefighter, 'LOT-7')).toMatchObject([
      { name: 'Gants', holderName: 'Léa Tremblay' },
    ]);
  });
});

describe('sheet', () => {
  test('labels continue on a second page after a partly used sheet', async () => {
    await addAsset(department, { name: 'Échelle 401' });
    const pdf = await expectSuccess(admin.get('/labels/sheet?targetType=asset&skippedCount=13'));
    expect(await readPdfPages(pdf)).toEqual([
      expect.stringContaining('Autopompe 201'),
      expect.stringContaining('Échelle 401'),
    ]);
  });

  test('an empty selection is refused', async () => {
    expect((await admin.get('/labels/sheet?targetType=ppe')).body.code).toBe('no_labels');
  });
});
