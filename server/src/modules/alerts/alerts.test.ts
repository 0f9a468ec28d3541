import { beforeEach, expect, test } from 'vitest';
import { raiseAlert } from '../../../test/testAlerts.ts';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer, TEST_START } from '../../../test/testServer.ts';

const server = setUpTestServer();
let admin, member;

beforeEach(async () => {
  const department = await createTestDepartment(server);
  admin = department.admin;
  member = await department.addMember();
});

async function listAlerts(client) {
  return (await expectSuccess(client.get('/alerts'))).items;
}

async function getUnreadCount(client) {
  return (await expectSuccess(client.get('/alerts/unread'))).count;
}

test('a member lists only their own alerts, newest first', async () => {
  const older = await raiseAlert(server, [member]);
  await server.advanceClock(1000);
  const newer = await raiseAlert(server, [member]);
  await raiseAlert(server, [admin]);
  expect(await listAlerts(member)).toMatchObject([{ refId: newer.refId }, { refId: older.refId }]);
});

test('stored alerts follow a change of language', async () => {
  await raiseAlert(server, [member]);
  await member.patch('/me/profile', { language: 'en' });
  expect(await listAlerts(member)).toMatchObject([{ title: 'Title', message: 'Caserne 1' }]);
});

test('a deduplication key gives one alert', async () => {
  const { refId } = await raiseAlert(server, [member], { deduplicationKey: '30' });
  await raiseAlert(server, [member], { refId, deduplicationKey: '30' });
  expect(await listAlerts(member)).toHaveLength(1);
});

test('reading an alert lowers the unread count', async () => {
  await raiseAlert(server, [member]);
  await raiseAlert(server, [member]);
  const [alert] = await listAlerts(member);
  await member.patch(`/alerts/${alert.id}`, { read: true });
  expect(await getUnreadCount(member)).toBe(1);
});

test('a resolved alert stays listed and no longer counts as unread', async () => {
  const { resolveAlert } = await raiseAlert(server, [member]);
  await resolveAlert();
  expect(await listAlerts(member)).toMatchObject([{ resolvedAt: TEST_START }]);
  expect(await getUnreadCount(member)).toBe(0);
});

test('resolving one deduplication key leaves the other keys of the record', async () => {
  const { refId, resolveAlert } = await raiseAlert(server, [member], { deduplicationKey: 'pump' });
  await raiseAlert(server, [member], { refId, deduplicationKey: 'ladder' });
  await resolveAlert({ deduplicationKey: 'pump' });
  expect(await getUnreadCount(member)).toBe(1);
});

test('marking all as read affects only the caller', async () => {
  await raiseAlert(server, [member, admin]);
  await member.post('/alerts/read');
  expect([await getUnreadCount(member), await getUnreadCount(admin)]).toEqual([0, 1]);
});

test('another member’s alert is not found, even for an administrator', async () => {
  await raiseAlert(server, [member]);
  const [alert] = await listAlerts(member);
  expect((await admin.patch(`/alerts/${alert.id}`, { read: true })).status).toBe(404);
});

test('a member cannot acknowledge another member’s alert', async () => {
  await raiseAlert(server, [member]);
  const [alert] = await listAlerts(member);
  await admin.post('/alerts/acknowledge', { alertIds: [alert.id] });
  expect(await listAlerts(member)).toMatchObject([{ acknowledgedAt: null }]);
});

test('the time of the first acknowledgement is kept', async () => {
  await raiseAlert(server, [member]);
  const [alert] = await listAlerts(member);
  await member.post('/alerts/acknowledge', { alertIds: [alert.id] });
  await server.advanceClock(5000);
  await member.post('/alerts/acknowledge', { alertIds: [alert.id] });
  expect(await listAlerts(member)).toMatchObject([{ acknowledgedAt: TEST_START }]);
});
