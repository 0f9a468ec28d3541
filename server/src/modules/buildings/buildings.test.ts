import { beforeEach, describe, expect, test } from 'vitest';
import { readPdfPages } from '../../../test/exportReaders.ts';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { createImage, uploadFile } from '../../../test/testMedia.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { runInDepartment } from '../../db/departmentScope.ts';
import { getDueBuildings, getOpenBuildingDeficiencies } from './dashboardService.ts';

const server = setUpTestServer();
const BLOCKED_EXIT = {
  item: 'Issues',
  ok: false,
  note: 'Sortie bloquée',
  codeReference: 'Art. 15',
};
let department, admin;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
});

function postBuilding(fields = {}, member = admin) {
  return member.post('/buildings', { address: '12, rue de l’Église', riskLevel: 'low', ...fields });
}

function addBuilding(fields?) {
  return expectSuccess(postBuilding(fields));
}

function postVisit(building, fields = {}, member = admin) {
  const target = { targetType: 'building', targetId: building.id };
  return member.post('/inspections', { ...target, date: '2027-01-08', result: 'pass', ...fields });
}

async function addDeficientBuilding(fields?) {
  const building = await addBuilding(fields);
  await expectSuccess(postVisit(building, { result: 'deficiency', checklist: [BLOCKED_EXIT] }));
  return building;
}

function reloadBuilding({ id }) {
  return expectSuccess(admin.get(`/buildings/${id}`));
}

async function listAddresses(query = {}) {
  const { items } = await expectSuccess(admin.get(`/buildings?${new URLSearchParams(query)}`));
  return items.map(building => building.address);
}

describe('next inspection', () => {
  test.each([
    ['very_high', '2025-02-28'],
    ['high', '2027-02-28'],
    ['medium', '2029-02-28'],
    ['low', '2029-02-28'],
  ])('of a %s risk inspected on 2024-02-29 is on %s', async (riskLevel, nextInspection) => {
    expect(await addBuilding({ riskLevel, lastInspection: '2024-02-29' })).toMatchObject({
      nextInspection,
    });
  });

  test("follows the building's own interval", async () => {
    const building = await addBuilding({
      lastInspection: '2026-10-01',
      inspectionIntervalMonths: 6,
    });
    expect(building.nextInspection).toBe('2027-04-01');
  });

  test('moves after a completed visit', async () => {
    const building = await addBuilding({ riskLevel: 'very_high' });
    await postVisit(building);
    expect((await reloadBuilding(building)).nextInspection).toBe('2028-01-08');
  });

  test.each(['absent', 'refused'])('stays after a visit that ends as %s', async visitOutcome => {
    const building = await addBuilding({ lastInspection: '2020-05-01' });
    await expectSuccess(postVisit(building, { result: null, details: { visitOutcome } }));
    expect((await reloadBuilding(building)).nextInspection).toBe('2025-05-01');
  });
});

describe('list', () => {
  test('of due buildings has the most overdue first and the never inspected last', async () => {
    await addBuilding({ address: 'Never inspected' });
    await addBuilding({ address: 'Current', lastInspection: '2026-01-01' });
    await addBuilding({ address: 'Due soon', lastInspection: '2022-01-15' });
    await addBuilding({ address: 'Overdue', lastInspection: '2020-01-01' });
    expect(await listAddresses({ due: true })).toEqual(['Overdue', 'Due soon', 'Never inspected']);
  });

  test('is ordered by street, then by civic number', async () => {
    const addresses = ['9, rue des Érables', '100 rue des Érables', '5, rue Principale'];
    for (const address of addresses.toReversed()) await addBuilding({ address });
    expect(await listAddresses()).toEqual(addresses);
  });

  test('is searched without regard to accents, case or word order', async () => {
    await addBuilding();
    await addBuilding({ address: '12, rue Principale' });
    expect(await listAddresses({ search: "L'EGLISE 12" })).toEqual(['12, rue de l’Église']);
  });

  test('omits an archived building', async () => {
    const { id } = await addBuilding();
    await admin.patch(`/buildings/${id}`, { archived: true });
    expect(await listAddresses()).toEqual([]);
  });
});

test('a re-inspection closes the deficiencies found corrected', async () => {
  const building = await addDeficientBuilding();
  const { items } = await expectSuccess(admin.get('/deficiencies?targetType=building'));
  await postVisit(building, { date: '2027-01-09', resolvedDeficiencyIds: [items[0].id] });
  expect((await reloadBuilding(building)).openDeficiencyCount).toBe(0);
});

test("the department's deficiency list omits an archived building", async () => {
  const { id } = await addDeficientBuilding();
  await admin.patch(`/buildings/${id}`, { archived: true });
  expect((await admin.get('/deficiencies?targetType=building')).body.items).toEqual([]);
});

describe('notice', () => {
  test('gives the owner each deficiency with its reference and deadline', async () => {
    const { id } = await addDeficientBuilding({ ownerName: 'Denise Ménard' });
    const [text] = await readPdfPages(await expectSuccess(admin.get(`/buildings/${id}/notice`)));
    expect(text).toMatch(/Denise Ménard.*Sortie bloquée Art\. 15 8 janvier 2027 7 février 2027/);
  });

  test("includes a deficiency's photo", async () => {
    const photo = await createImage().jpeg().toBuffer();
    const { key } = await expectSuccess(uploadFile(server, admin, photo));
    const building = await addBuilding();
    await postVisit(building, { result: 'deficiency', photoKeys: [key] });
    const pdf = await expectSuccess(admin.get(`/buildings/${building.id}/notice`));
    expect(pdf.includes('/Subtype /Image')).toBe(true);
  });

  test('is refused when no deficiency is open', async () => {
    const { id } = await addBuilding();
    expect((await admin.get(`/buildings/${id}/notice`)).body.code).toBe('no_open_deficiency');
  });
});

describe('dashboard', () => {
  const loadPart = getPart =>
    runInDepartment(server.dependencies, department.id, context => getPart(context, {}));

  test('counts every due building and lists five', async () => {
    for (let count = 0; count < 6; count += 1) await addBuilding();
    expect(await loadPart(getDueBuildings)).toMatchObject({ totalCount: 6, items: { length: 5 } });
  });

  test('lists an open deficiency with its 30-day deadline', async () => {
    const { id } = await addDeficientBuilding();
    expect(await loadPart(getOpenBuildingDeficiencies)).toMatchObject({
      totalCount: 1,
      items: [{ buildingId: id, deadline: '2027-02-07', overdue: false }],
    });
  });
});

test.each([
  ['prevention', 201],
  ['officer', 403],
  ['firefighter', 403],
])('a building created by a member with role %s gives %i', async (role, status) => {
  expect((await postBuilding({}, await department.addMember({ role }))).status).toBe(status);
});

test('an officer cannot inspect a building', async () => {
  const officer = await department.addMember({ role: 'officer' });
  expect((await postVisit(await addBuilding(), {}, officer)).status).toBe(403);
});

test("another department's building is not found", async () => {
  const { id } = await addBuilding();
  const other = await createTestDepartment(server);
  expect((await other.admin.get(`/buildings/${id}`)).status).toBe(404);
});

test('a latitude without a longitude is refused', async () => {
  expect((await postBuilding({ lat: 46 })).status).toBe(400);
});

test('an edit of an outdated version is refused', async () => {
  const { id, version } = await addBuilding();
  await admin.patch(`/buildings/${id}`, { name: 'École' });
  expect((await admin.patch(`/buildings/${id}`, { name: 'Aréna', version })).status).toBe(409);
});
