import { beforeEach, describe, expect, test } from 'vitest';
import { addAsset, listItems, putInspection } from '../../../test/testAssets.ts';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
const RADIO_DEFECT = {
  section: 'Cabine',
  item: 'Radio',
  ok: false,
  severity: 'minor',
  note: 'Grésille',
};

let department, admin, asset, inspection, deficiency;

function saveInspection(fields) {
  return expectSuccess(putInspection(admin, asset, fields));
}

function listDeficiencies() {
  return listItems(admin, '/deficiencies');
}

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
  asset = await addAsset(department);
  const checklist = [{ item: 'Pneus', ok: true }, RADIO_DEFECT, { item: 'Amorceur', ok: null }];
  const fields = { result: 'deficiency', checklist, editedAt: '2027-01-09T08:00' };
  inspection = (await saveInspection(fields)).entity;
  [deficiency] = await listDeficiencies();
});

test('only a failed item opens a deficiency, due in two days', async () => {
  expect(await listDeficiencies()).toMatchObject([
    { item: 'Radio', description: 'Grésille', status: 'open', deadline: '2027-01-11' },
  ]);
});

test.each([
  ['2027-01-11', false],
  ['2027-01-12', true],
])('on %s, overdue is %s', async (date, overdue) => {
  await server.setClock(`${date}T21:00:00-05:00`);
  expect(await listDeficiencies()).toMatchObject([{ overdue }]);
});

test('correcting the inspection to a pass removes its deficiency', async () => {
  await saveInspection({ id: inspection.id, result: 'pass' });
  expect(await listDeficiencies()).toEqual([]);
});

test('a description can be corrected', async () => {
  await admin.patch(`/deficiencies/${deficiency.id}`, { description: 'Micro muet' });
  expect(await listDeficiencies()).toMatchObject([{ description: 'Micro muet' }]);
});

test.each([
  ['gresille', 1],
  ['autopompe', 1],
  ['citerne', 0],
])('searching for %s finds %i', async (search, count) => {
  expect(await listItems(admin, `/deficiencies?search=${search}`)).toHaveLength(count);
});

describe('resolving', () => {
  test('records who did it and when', async () => {
    await admin.patch(`/deficiencies/${deficiency.id}`, { status: 'resolved' });
    expect(await listDeficiencies()).toMatchObject([
      { resolvedOn: '2027-01-09', resolverName: 'Hélène Bergeron' },
    ]);
  });

  test('is done by a later inspection that found the deficiency corrected', async () => {
    await saveInspection({ resolvedDeficiencyIds: [deficiency.id] });
    expect(await listDeficiencies()).toMatchObject([{ status: 'resolved' }]);
  });

  test("is ignored in another target's inspection", async () => {
    const otherAsset = await addAsset(department);
    await putInspection(admin, otherAsset, { resolvedDeficiencyIds: [deficiency.id] });
    expect(await listDeficiencies()).toMatchObject([{ status: 'open' }]);
  });

  test('is refused to a firefighter', async () => {
    const firefighter = await department.addMember();
    const path = `/deficiencies/${deficiency.id}`;
    expect((await firefighter.patch(path, { status: 'resolved' })).status).toBe(403);
  });
});

describe('a defect that is reported again', () => {
  function repeatDefect(answer = {}, fields = {}) {
    const checklist = [{ ...RADIO_DEFECT, ...answer }];
    return saveInspection({ date: '2027-01-16', result: 'deficiency', checklist, ...fields });
  }

  beforeEach(() => server.setClock('2027-01-16T09:00:00-05:00'));

  test('stays one deficiency, with its first deadline', async () => {
    await repeatDefect();
    expect(await listDeficiencies()).toEqual([
      { ...deficiency, repeatedOn: '2027-01-16', overdue: true },
    ]);
  });

  test('adds its new note to the description', async () => {
    await repeatDefect({ note: 'Micro muet' });
    expect(await listDeficiencies()).toMatchObject([{ description: 'Grésille\nMicro muet' }]);
  });

  test('keeps its highest severity', async () => {
    await repeatDefect({ severity: 'major' }, { result: 'fail' });
    await repeatDefect();
    expect(await listDeficiencies()).toMatchObject([{ severity: 'major' }]);
  });

  test('takes the deadline that the inspector sets', async () => {
    await repeatDefect({ deadline: '2027-02-01' });
    expect(await listDeficiencies()).toMatchObject([{ deadline: '2027-02-01' }]);
  });

  test('stays open when the first inspection is corrected to a pass', async () => {
    await repeatDefect();
    await saveInspection({ id: inspection.id, result: 'pass' });
    expect(await listDeficiencies()).toMatchObject([{ status: 'open' }]);
  });

  test('in another section is a second deficiency', async () => {
    await repeatDefect({ section: 'Panneau de pompe' });
    expect(await listDeficiencies()).toHaveLength(2);
  });

  test('after its correction is a new deficiency', async () => {
    await repeatDefect({}, { resolvedDeficiencyIds: [deficiency.id] });
    expect(await listDeficiencies()).toMatchObject([{ status: 'open' }, { status: 'resolved' }]);
  });

  test('before its correction, but synced after it, stays resolved', async () => {
    await admin.patch(`/deficiencies/${deficiency.id}`, { status: 'resolved' });
    await repeatDefect({}, { date: '2027-01-12' });
    expect(await listDeficiencies()).toMatchObject([{ status: 'resolved' }]);
  });

  test('stays open when an earlier correction syncs late', async () => {
    await repeatDefect();
    await saveInspection({ date: '2027-01-12', resolvedDeficiencyIds: [deficiency.id] });
    expect(await listDeficiencies()).toMatchObject([{ status: 'open' }]);
  });

  test('by two inspectors at once is one deficiency', async () => {
    await Promise.all([repeatDefect({ item: 'Sirène' }), repeatDefect({ item: 'Sirène' })]);
    expect(await listItems(admin, '/deficiencies?search=sirene')).toHaveLength(1);
  });
});
