import { beforeEach, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addStaffedShift } from '../../../test/testShifts.ts';

const server = setUpTestServer();
let department, member, feedPath;

beforeEach(async () => {
  department = await createTestDepartment(server);
  member = await department.addMember();
  const { url } = await expectSuccess(member.post('/calendar-feed'));
  feedPath = url.replace('http://tocsin.test/api', '');
});

const requestFeed = () => server.createRequest().get(feedPath);

async function listFeedValues(property) {
  const { text } = await requestFeed()
    .expect(200)
    .expect('Content-Type', /text\/calendar/);
  return text
    .split('\r\n')
    .filter(line => line.startsWith(`${property}:`))
    .map(line => line.slice(property.length + 1));
}

test("the feed lists only the member's published shifts, without a sign-in", async () => {
  const thursday = { start: '2027-01-14T08:00', end: '2027-01-14T20:00' };
  await addStaffedShift(department, member);
  await addStaffedShift(department, member, { ...thursday, status: 'planned' });
  await addStaffedShift(department, department.admin, thursday);
  expect(await listFeedValues('DTSTART')).toEqual(['20270112T130000Z']);
});

test('a moved shift keeps its event id', async () => {
  const { shift } = await addStaffedShift(department, member);
  const eventIds = await listFeedValues('UID');
  const times = { start: '2027-01-13T09:00', end: '2027-01-13T17:00' };
  await expectSuccess(department.admin.patch(`/shifts/${shift.id}`, times));
  expect(await listFeedValues('DTSTART')).toEqual(['20270113T140000Z']);
  expect(await listFeedValues('UID')).toEqual(eventIds);
});

test('a cancelled shift leaves the feed', async () => {
  const { shift } = await addStaffedShift(department, member);
  await expectSuccess(department.admin.patch(`/shifts/${shift.id}`, { status: 'cancelled' }));
  expect(await listFeedValues('UID')).toEqual([]);
});

test('the token is not stored', async () => {
  const { rows } = await server.dependencies.database.pool.query('SELECT * FROM calendar_feeds');
  expect(JSON.stringify(rows)).not.toContain(feedPath.split('/')[2]);
});

test.each(['post', 'delete'])('%s /calendar-feed revokes the previous URL', async method => {
  await expectSuccess(member[method]('/calendar-feed'));
  expect((await requestFeed()).status).toBe(404);
});

test('deactivation revokes the URL, even after reactivation', async () => {
  await expectSuccess(department.admin.post(`/members/${member.id}/deactivate`));
  await expectSuccess(department.admin.post(`/members/${member.id}/reactivate`));
  expect((await requestFeed()).status).toBe(404);
});
