import { beforeEach, describe, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { addPpeItem, postPpeEvent, postPpeInspection } from '../../../test/testPpe.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
let department, wearer;

beforeEach(async () => {
  department = await createTestDepartment(server);
  wearer = await department.addMember();
});

function issueNewItem(fields = {}) {
  return addPpeItem(department, { memberId: wearer.id, ...fields });
}

async function listRows(path) {
  return (await expectSuccess(department.admin.get(path))).items;
}

describe('lists', () => {
  test('a set counts an expired piece as missing', async () => {
    for (const type of ['coat', 'pants', 'helmet', 'boots']) await issueNewItem({ type });
    await issueNewItem({ type: 'gloves', retirementDate: '2027-01-09' });
    await server.setClock('2027-01-10T09:00:00-05:00');
    const sets = await listRows('/ppe-sets?incomplete=true');
    expect(sets.find(set => set.id === wearer.id).missingTypes).toEqual(['gloves', 'hood']);
  });

  test('a deactivated member is listed with the items to return', async () => {
    const item = await issueNewItem();
    await expectSuccess(department.admin.post(`/members/${wearer.id}/deactivate`));
    expect(await listRows('/ppe-sets')).toMatchObject([
      { active: false, items: [{ id: item.id }], missingTypes: [] },
    ]);
  });

  test.each(['lea trem', 'ca-77'])('the search "%s" finds the item', async search => {
    await issueNewItem({ serial: 'CA-7781' });
    await addPpeItem(department);
    expect(await listRows(`/ppe?search=${search}`)).toMatchObject([{ serial: 'CA-7781' }]);
  });

  test("an issued item follows its wearer's station", async () => {
    const station = await department.addStation();
    await issueNewItem({ stationId: station.id, serial: 'issued' });
    await addPpeItem(department, { stationId: station.id, serial: 'stored' });
    expect(await listRows(`/ppe?stationId=${station.id}`)).toMatchObject([{ serial: 'stored' }]);
  });

  test('the summary counts due items but not retired ones', async () => {
    await issueNewItem({ manufactureDate: '2025-01-01' });
    await addPpeItem(department, { manufactureDate: '2015-01-01' });
    expect((await department.admin.get('/ppe-summary')).body).toMatchObject({
      itemCount: 2,
      inspectionDueCount: 1,
    });
  });

  test('retirements add up per year, with expired items in the current one', async () => {
    await addPpeItem(department, { manufactureDate: '2015-01', replacementCost: 100.5 });
    await addPpeItem(department, { manufactureDate: '2017-11' });
    await addPpeItem(department, { manufactureDate: '2019-03', replacementCost: 900 });
    expect((await listRows('/ppe-retirements')).slice(0, 3)).toEqual([
      { year: 2027, itemCount: 2, replacementCost: 100.5, unpricedCount: 1 },
      { year: 2028, itemCount: 0, replacementCost: 0, unpricedCount: 0 },
      { year: 2029, itemCount: 1, replacementCost: 900, unpricedCount: 0 },
    ]);
  });
});

describe('alerts', () => {
  const DUE_ON_JANUARY_20 = { manufactureDate: '2026-01-20' };

  async function runDailyCheck() {
    await expectSuccess(department.admin.post('/daily-check'));
    await server.runDueJobs();
  }

  async function listUnresolvedKinds() {
    const { rows } = await server.dependencies.database.pool.query(
      'SELECT kind FROM alerts WHERE member_id = $1 AND resolved_at IS NULL',
      [wearer.id],
    );
    return rows.map(row => row.kind);
  }

  test("a wearer's due items share one alert, sent once to them and to the managers", async () => {
    await issueNewItem(DUE_ON_JANUARY_20);
    await issueNewItem({ ...DUE_ON_JANUARY_20, type: 'hood' });
    await runDailyCheck();
    await runDailyCheck();
    const { sends } = server.pushGateway;
    expect(sends.map(send => send.memberId).sort()).toEqual(
      [wearer.id, department.admin.id].sort(),
    );
    expect(sends[0].body).toBe(
      'Léa Tremblay (manteau, cagoule). Inspection avancée à faire d’ici le 20 janvier 2027.',
    );
  });

  test('a shared alert is resolved by the inspection of its last item', async () => {
    const items = [await issueNewItem(DUE_ON_JANUARY_20), await issueNewItem(DUE_ON_JANUARY_20)];
    await runDailyCheck();
    const kindsAfterEach = [];
    for (const item of items) {
      await expectSuccess(postPpeInspection(department.admin, item, { level: 'advanced' }));
      kindsAfterEach.push(await listUnresolvedKinds());
    }
    expect(kindsAfterEach).toEqual([['ppe_inspection_due'], []]);
  });

  test.each([
    [DUE_ON_JANUARY_20, '2027-01-20', 'ppe_inspection_due'],
    [DUE_ON_JANUARY_20, '2027-01-21', 'ppe_inspection_overdue'],
    [{ retirementDate: '2027-01-20' }, '2027-01-20', 'ppe_retirement_near'],
    [{ retirementDate: '2027-01-20' }, '2027-01-21', 'ppe_expired'],
  ])('an item with %o has on %s only the alert %s', async (fields, date, expected) => {
    await issueNewItem(fields);
    await runDailyCheck();
    await server.setClock(`${date}T09:00:00-05:00`);
    await runDailyCheck();
    expect(await listUnresolvedKinds()).toEqual([expected]);
  });

  test('a cleaning that is due raises an alert', async () => {
    await expectSuccess(
      postPpeEvent(department.admin, await issueNewItem(), 'cleaned', { date: '2026-07-20' }),
    );
    await runDailyCheck();
    expect(await listUnresolvedKinds()).toEqual(['ppe_cleaning_due']);
  });

  test('a failed inspection alerts at once', async () => {
    await expectSuccess(
      postPpeInspection(department.admin, await issueNewItem(), { result: 'fail' }),
    );
    expect(await listUnresolvedKinds()).toEqual(['ppe_inspection_failed']);
  });
});
