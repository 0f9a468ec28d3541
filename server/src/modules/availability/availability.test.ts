import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer, TEST_START } from '../../../test/testServer.ts';
import { addStaffedShift } from '../../../test/testShifts.ts';

const NIGHT = { start: '2027-01-15T18:00', end: '2027-01-16T06:00', available: true };
const [EARLIER, LATER, LATEST] = ['2027-01-09T06:00', '2027-01-09T07:00', '2027-01-09T08:00'];

const server = setUpTestServer();
let department, member;

beforeEach(async () => {
  department = await createTestDepartment(server);
  member = await department.addMember();
});

function saveEntry({ id = randomUUID(), ...fields } = {}) {
  return expectSuccess(member.put(`/availability/${id}`, { ...NIGHT, ...fields }));
}

function deleteEntry(id, editedAt) {
  return expectSuccess(member.delete(`/availability/${id}?editedAt=${editedAt}`));
}

async function listEntries(query = '') {
  return (await expectSuccess(member.get(`/availability?${query}`))).items;
}

function requestGrid(viewer, from, to = from) {
  return viewer.get(`/availability/grid?stationId=${department.stationId}&from=${from}&to=${to}`);
}

async function listAvailableRanges(from, to?) {
  const { items } = await expectSuccess(requestGrid(department.admin, from, to));
  return items.find(row => row.member.id === member.id).available;
}

describe('last write wins', () => {
  test('a repeated write is applied and leaves one entry', async () => {
    const { entity } = await saveEntry({ editedAt: EARLIER });

    expect(await saveEntry({ id: entity.id, editedAt: EARLIER })).toEqual({
      entity,
      applied: true,
    });
    expect(await listEntries()).toEqual([entity]);
  });

  test('an earlier edit of an entry loses and gets the stored one', async () => {
    const { entity } = await saveEntry({ editedAt: LATER });
    const result = await saveEntry({ id: entity.id, end: '2027-01-15T22:00', editedAt: EARLIER });

    expect(result).toEqual({ entity, applied: false });
  });

  test.each([
    ['first', [LATER, EARLIER]],
    ['second', [EARLIER, LATER]],
  ])('of two ids for one range, the later edit stays when it arrives %s', async (_order, times) => {
    for (const editedAt of times) await saveEntry({ editedAt, available: editedAt === LATER });

    expect(await listEntries()).toMatchObject([{ available: true }]);
  });

  test('concurrent writes for one range leave one entry', async () => {
    await Promise.all(Array.from({ length: 8 }, () => saveEntry()));

    expect(await listEntries()).toHaveLength(1);
  });

  test('an edit dated in the future is stored at the server time', async () => {
    const { entity } = await saveEntry({ editedAt: '2030-01-01T00:00:00Z' });

    expect(entity.editedAt).toBe(TEST_START);
  });

  test('an earlier edit does not restore a deleted range', async () => {
    const { entity } = await saveEntry({ editedAt: EARLIER });
    await deleteEntry(entity.id, LATEST);

    expect(await saveEntry({ editedAt: LATER })).toMatchObject({ applied: false });
    expect(await listEntries()).toEqual([]);
  });

  test('a later edit restores a deleted entry', async () => {
    const { entity } = await saveEntry({ editedAt: EARLIER });
    await deleteEntry(entity.id, LATER);
    await saveEntry({ id: entity.id, editedAt: LATEST });

    expect(await listEntries()).toMatchObject([{ id: entity.id }]);
  });

  test('an earlier delete loses', async () => {
    const { entity } = await saveEntry({ editedAt: LATER });

    expect(await deleteEntry(entity.id, EARLIER)).toEqual({ entity, applied: false });
  });

  test('deleting an id whose write lost deletes the entry for that range', async () => {
    const id = randomUUID();
    await saveEntry({ editedAt: LATER });
    await saveEntry({ id, editedAt: EARLIER });
    await deleteEntry(id, LATEST);

    expect(await listEntries()).toEqual([]);
  });
});

describe('resolution', () => {
  test('a weekly entry keeps its wall-clock times after a clock change', async () => {
    await saveEntry({ start: '2027-03-08T08:00', end: '2027-03-08T16:00', weeklyRepeat: true });

    expect(await listAvailableRanges('2027-03-15')).toEqual([
      { start: '2027-03-15T08:00:00-04:00', end: '2027-03-15T16:00:00-04:00' },
    ]);
  });

  test('the last weekly occurrence starts on repeatUntil and runs past midnight', async () => {
    await saveEntry({ weeklyRepeat: true, repeatUntil: '2027-01-22' });

    expect(await listAvailableRanges('2027-01-23', '2027-02-06')).toEqual([
      { start: '2027-01-23T00:00:00-05:00', end: '2027-01-23T06:00:00-05:00' },
    ]);
  });

  test('a one-off entry overrides part of a weekly one', async () => {
    await saveEntry({ weeklyRepeat: true });
    await saveEntry({ start: '2027-01-22T18:00', end: '2027-01-22T22:00', available: false });

    expect(await listAvailableRanges('2027-01-22', '2027-01-23')).toEqual([
      { start: '2027-01-22T22:00:00-05:00', end: '2027-01-23T06:00:00-05:00' },
    ]);
  });

  test('a period lists the repeats that began earlier, but not earlier one-off entries', async () => {
    await saveEntry();
    await saveEntry({ weeklyRepeat: true });

    expect(await listEntries('from=2027-02-01')).toMatchObject([{ weeklyRepeat: true }]);
  });
});

describe('validation', () => {
  test.each([
    [{ end: NIGHT.start }, 'availability_range_invalid'],
    [{ weeklyRepeat: true, repeatUntil: '2027-01-14' }, 'availability_range_invalid'],
    [{ weeklyRepeat: true, end: '2027-01-22T18:01' }, 'availability_too_long'],
    [{ end: '2029-01-01T00:00' }, 'availability_too_long'],
  ])('%o is refused with %s', async (fields, code) => {
    const response = await member.post('/availability', { ...NIGHT, ...fields });

    expect(response.body).toMatchObject({ status: 400, code });
  });

  test("the grid shows a member's shift at another station", async () => {
    const { id: stationId } = await department.addStation();
    const times = { start: '2027-01-15T08:00:00-05:00', end: '2027-01-15T20:00:00-05:00' };
    await addStaffedShift(department, member, { ...times, stationId });

    const { items } = await expectSuccess(requestGrid(department.admin, '2027-01-15'));

    expect(items.find(row => row.member.id === member.id).assigned).toEqual([times]);
  });

  test('a grid of more than six weeks is refused', async () => {
    expect((await requestGrid(department.admin, '2027-01-01', '2027-02-12')).status).toBe(400);
  });
});

describe('permissions', () => {
  test.each([
    ['read', colleague => colleague.get(`/availability?memberId=${member.id}`)],
    ['add to', colleague => colleague.post('/availability', { ...NIGHT, memberId: member.id })],
    ['overwrite', (colleague, id) => colleague.put(`/availability/${id}`, NIGHT)],
    ['delete', (colleague, id) => colleague.delete(`/availability/${id}`)],
  ])('a firefighter cannot %s a colleague’s availability', async (_action, sendRequest) => {
    const { entity } = await saveEntry();

    expect((await sendRequest(await department.addMember(), entity.id)).status).toBe(403);
  });

  test('an officer enters availability for a member of their station', async () => {
    const officer = await department.addMember({ role: 'officer' });
    await expectSuccess(officer.post('/availability', { ...NIGHT, memberId: member.id }));

    expect(await listEntries()).toHaveLength(1);
  });

  test('an officer cannot read the grid of another station', async () => {
    const station = await department.addStation();
    const officer = await department.addMember({ role: 'officer', stationIds: [station.id] });

    expect((await requestGrid(officer, '2027-01-15')).status).toBe(403);
  });

  test('another department cannot read the grid', async () => {
    const { admin } = await createTestDepartment(server);

    expect((await requestGrid(admin, '2027-01-15')).status).toBe(404);
  });

  test('a write with the same id in another department leaves the entry unchanged', async () => {
    const { entity } = await saveEntry();
    const { admin } = await createTestDepartment(server);
    await expectSuccess(admin.put(`/availability/${entity.id}`, { ...NIGHT, available: false }));

    expect(await listEntries()).toEqual([entity]);
  });
});
