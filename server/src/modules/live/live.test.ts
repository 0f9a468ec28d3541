import { once } from 'node:events';
import { beforeEach, expect, test } from 'vitest';
import { connectDevice, createSocket } from '../../../test/testAlerts.ts';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const STATIONS_CHANGED = { type: 'changed', topic: 'stations' };

const server = setUpTestServer();
let department, member;

beforeEach(async () => {
  department = await createTestDepartment(server);
  member = await department.addMember();
});

async function revokeSession(client) {
  const [session] = (await expectSuccess(client.get('/sessions'))).items;
  await expectSuccess(client.delete(`/sessions/${session.id}`));
}

function expectRefusedConnection(token) {
  return expect(once(createSocket(server, token), 'open')).rejects.toThrow('401');
}

test('a write is announced to the department’s devices', async () => {
  const device = await connectDevice(server, member);
  await department.addStation();
  expect(await device.listEvents('changed')).toContainEqual(STATIONS_CHANGED);
});

test('a write is not announced to another department', async () => {
  const otherDepartment = await createTestDepartment(server);
  const device = await connectDevice(server, member);
  await otherDepartment.addStation();
  expect(await device.listEvents('changed')).toEqual([]);
});

test('connecting registers the device’s push token', async () => {
  await connectDevice(server, member, 'device-1');
  expect(server.pushGateway.tokens).toContainEqual({ memberId: member.id, token: 'device-1' });
});

test.each([
  ['revoking the session', () => revokeSession(member)],
  [
    'deactivating the member',
    () => expectSuccess(department.admin.post(`/members/${member.id}/deactivate`)),
  ],
])('%s closes the connection', async (_title, revokeAccess) => {
  const { socket } = await connectDevice(server, member);
  await Promise.all([once(socket, 'close'), revokeAccess()]);
  expect(socket.readyState).toBe(socket.CLOSED);
});

test('a token issued before its session was revoked is refused', async () => {
  const { token } = await expectSuccess(member.post('/live/token'));
  await revokeSession(member);
  await expectRefusedConnection(token);
});

test('an expired token is refused', async () => {
  const { token } = await expectSuccess(member.post('/live/token'));
  await server.advanceClock(31_000);
  await expectRefusedConnection(token);
});

test('an access token is refused as a live token', async () => {
  await expectRefusedConnection(await member.createAccessToken());
});
