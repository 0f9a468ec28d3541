import { beforeEach, describe, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { addPpeItem, postPpeEvent, postPpeInspection, postPpeItem } from '../../../test/testPpe.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const TEN_YEARS_AND_ONE_DAY_AGO = '2017-01-08';
const server = setUpTestServer();
let department, admin, wearer;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
  wearer = await department.addMember();
});

function reloadItem({ id }) {
  return expectSuccess(admin.get(`/ppe/${id}`));
}

function issueItem(item, memberId = wearer.id) {
  return postPpeEvent(admin, item, 'issued', { memberId });
}

async function listEvents({ id }) {
  return (await expectSuccess(admin.get(`/ppe/${id}/events`))).items;
}

describe('dates', () => {
  test.each([
    ['ppe_manufactured_in_future', { manufactureDate: '2027-01-10' }],
    ['ppe_retirement_too_late', { manufactureDate: '2020-02-29', retirementDate: '2030-03-01' }],
    ['ppe_retirement_too_early', { manufactureDate: '2020-05', retirementDate: '2020-04-30' }],
    ['ppe_date_out_of_range', { initialAdvancedInspection: '2027-01-10' }],
    ['invalid_request', { manufactureDate: '2021-02-29' }],
  ])('an item is refused with %s', async (code, fields) => {
    expect(await postPpeItem(admin, fields)).toMatchObject({ status: 400, body: { code } });
  });

  test('an edit cannot extend the retirement date past ten years', async () => {
    const item = await addPpeItem(department, { manufactureDate: '2020-02-29' });
    const response = await admin.patch(`/ppe/${item.id}`, { retirementDate: '2030-03-01' });
    expect(response.body).toMatchObject({
      code: 'ppe_retirement_too_late',
      parameters: { latestDate: '2030-02-28' },
    });
  });

  test('the default retirement date follows a corrected manufacture date', async () => {
    const item = await addPpeItem(department);
    const response = await admin.patch(`/ppe/${item.id}`, { manufactureDate: '2019-03' });
    expect(response.body.retirementDate).toBe('2029-03-01');
  });

  test('an earlier retirement date survives other edits', async () => {
    const item = await addPpeItem(department, { retirementDate: '2030-01-01' });
    const response = await admin.patch(`/ppe/${item.id}`, { size: '44' });
    expect(response.body.retirementDate).toBe('2030-01-01');
  });
});

describe('issuing', () => {
  test('an item past ten years reads as retired and cannot be issued', async () => {
    const item = await addPpeItem(department, { manufactureDate: TEN_YEARS_AND_ONE_DAY_AGO });
    expect(await issueItem(item)).toMatchObject({ status: 409, body: { code: 'ppe_retired' } });
    expect(await reloadItem(item)).toMatchObject({ status: 'retired', memberId: null });
  });

  test('an expired item cannot be issued through an edit', async () => {
    const item = await addPpeItem(department, { manufactureDate: TEN_YEARS_AND_ONE_DAY_AGO });
    expect((await admin.patch(`/ppe/${item.id}`, { memberId: wearer.id })).body.code).toBe(
      'ppe_retired',
    );
  });

  test('an item can be issued on its retirement date', async () => {
    const item = await addPpeItem(department, { manufactureDate: '2017-01-09' });
    expect((await issueItem(item)).status).toBe(201);
  });

  test('an item that failed its inspection cannot be issued', async () => {
    const item = await addPpeItem(department);
    await expectSuccess(postPpeInspection(admin, item, { result: 'fail' }));
    expect((await issueItem(item)).body.code).toBe('ppe_in_repair');
  });

  test('a deactivated member cannot receive an item', async () => {
    await expectSuccess(admin.post(`/members/${wearer.id}/deactivate`));
    expect((await issueItem(await addPpeItem(department))).body.code).toBe('ppe_wearer_inactive');
  });

  test('a change of wearer keeps both in the history', async () => {
    const item = await addPpeItem(department, { memberId: wearer.id });
    await expectSuccess(issueItem(item, admin.id));
    expect(await listEvents(item)).toMatchObject([
      { type: 'issued', memberName: 'Hélène Bergeron' },
      { type: 'returned', memberName: 'Léa Tremblay' },
      { type: 'issued', memberName: 'Léa Tremblay' },
    ]);
  });

  test('a batch with one refused item changes none', async () => {
    const usable = await addPpeItem(department);
    const retired = await addPpeItem(department, { status: 'retired' });
    await admin.post('/ppe-events', {
      itemIds: [usable.id, retired.id],
      type: 'issued',
      memberId: wearer.id,
    });
    expect((await reloadItem(usable)).memberId).toBeNull();
  });
});

describe('care', () => {
  let item;

  beforeEach(async () => {
    item = await addPpeItem(department, { memberId: wearer.id, manufactureDate: '2026-06-01' });
  });

  test.each([
    ['routine', '2027-06-01'],
    ['advanced', '2028-01-09'],
  ])(
    'after an inspection of level %s the next advanced one is due on %s',
    async (level, expected) => {
      await expectSuccess(postPpeInspection(admin, item, { level }));
      expect((await reloadItem(item)).nextAdvancedInspection).toBe(expected);
    },
  );

  test('an older inspection that arrives later does not move the due date back', async () => {
    await expectSuccess(postPpeInspection(admin, item, { level: 'advanced' }));
    await expectSuccess(postPpeInspection(admin, item, { level: 'advanced', date: '2026-12-01' }));
    expect((await reloadItem(item)).nextAdvancedInspection).toBe('2028-01-09');
  });

  test('a failure dated before the return to service leaves the item in service', async () => {
    await expectSuccess(postPpeEvent(admin, item, 'sent_to_repair'));
    await expectSuccess(postPpeEvent(admin, item, 'repaired'));
    await expectSuccess(postPpeInspection(admin, item, { result: 'fail', date: '2027-01-08' }));
    expect((await reloadItem(item)).status).toBe('in_service');
  });

  test('a repair closes the deficiencies that it corrected', async () => {
    await expectSuccess(postPpeInspection(admin, item, { result: 'fail' }));
    const [{ id }] = (await admin.get('/deficiencies')).body.items;
    await expectSuccess(postPpeEvent(admin, item, 'repaired', { resolvedDeficiencyIds: [id] }));
    expect((await admin.get('/deficiencies')).body.items).toMatchObject([{ status: 'resolved' }]);
  });

  test('a passed inspection does not end a repair', async () => {
    await expectSuccess(postPpeEvent(admin, item, 'sent_to_repair'));
    await expectSuccess(postPpeInspection(admin, item));
    expect((await reloadItem(item)).status).toBe('repair');
  });

  test('the next cleaning is due six months later, clamped to the end of the month', async () => {
    await expectSuccess(postPpeEvent(admin, item, 'cleaned', { date: '2026-08-31' }));
    expect((await reloadItem(item)).nextCleaning).toBe('2027-02-28');
  });

  test('deleting a cleaning restores the earlier due date', async () => {
    await expectSuccess(postPpeEvent(admin, item, 'cleaned', { date: '2026-08-31' }));
    await expectSuccess(postPpeEvent(admin, item, 'cleaned'));
    const [latest] = await listEvents(item);
    await expectSuccess(admin.delete(`/ppe-events/${latest.id}`));
    expect((await reloadItem(item)).nextCleaning).toBe('2027-02-28');
  });

  test('retirement takes the item from its wearer', async () => {
    await expectSuccess(postPpeEvent(admin, item, 'retired'));
    expect(await reloadItem(item)).toMatchObject({ status: 'retired', memberId: null });
  });

  test('a retired item cannot return to service', async () => {
    await expectSuccess(postPpeEvent(admin, item, 'retired'));
    expect((await admin.patch(`/ppe/${item.id}`, { status: 'in_service' })).body.code).toBe(
      'ppe_retired',
    );
  });

  test('an item in service cannot be disposed of', async () => {
    expect((await postPpeEvent(admin, item, 'disposed')).body.code).toBe('ppe_not_retired');
  });
});

describe('permissions', () => {
  test('a firefighter lists only their own items', async () => {
    const own = await addPpeItem(department, { memberId: wearer.id });
    await addPpeItem(department, { memberId: admin.id });
    expect((await wearer.get('/ppe')).body.items).toMatchObject([{ id: own.id }]);
  });

  test("a firefighter cannot read another member's item", async () => {
    const item = await addPpeItem(department, { memberId: admin.id });
    expect((await wearer.get(`/ppe/${item.id}`)).status).toBe(403);
  });

  test('an officer cannot change the items of another station', async () => {
    const station = await department.addStation();
    const officer = await department.addMember({ role: 'officer', stationIds: [station.id] });
    const item = await addPpeItem(department, { memberId: wearer.id });
    expect((await postPpeEvent(officer, item, 'retired')).status).toBe(403);
  });

  test.each([
    [false, 'routine', 403],
    [true, 'routine', 201],
    [true, 'advanced', 403],
  ])(
    "with firefightersCanInspect %s, a wearer's %s inspection gives %i",
    async (firefightersCanInspect, level, expected) => {
      await expectSuccess(admin.patch('/departments/current', { firefightersCanInspect }));
      const item = await addPpeItem(department, { memberId: wearer.id });
      expect((await postPpeInspection(wearer, item, { level })).status).toBe(expected);
    },
  );
});
