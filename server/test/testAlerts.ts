import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { runInDepartment } from '../src/db/departmentScope.ts';
import { createAlerts, resolveAlerts } from '../src/modules/alerts/service.ts';
import { publishLiveEvent } from '../src/modules/live/events.ts';
import { openLiveSocket } from './liveSocket.ts';
import { TEST_ALERT_KINDS } from './testAlertKinds.ts';
import { expectSuccess } from './testDepartment.ts';

export async function raiseAlert(server, members, { kindName = 'test_offer', ...fields } = {}) {
  const kind = TEST_ALERT_KINDS[kindName];
  const alert = {
    memberIds: members.map(({ id }) => id),
    refId: randomUUID(),
    parameters: { stationName: 'Caserne 1' },
    ...fields,
  };
  const runInScope = callback =>
    runInDepartment(server.dependencies, members[0].departmentId, callback);
  await runInScope(context => createAlerts(context, kind, alert));
  return {
    refId: alert.refId,
    resolveAlert: (filter = {}) =>
      runInScope(context => resolveAlerts(context, [kind], { refId: alert.refId, ...filter })),
  };
}

export function createSocket(server, token) {
  const socket = openLiveSocket(server.url, token);
  onTestFinished(() => socket.terminate());
  return socket;
}

/** Opens a real WebSocket as `member`. */
export async function connectDevice(server, member, pushToken = randomUUID()) {
  const { token } = await expectSuccess(member.post('/live/token', { pushToken }));
  const socket = createSocket(server, token);
  const events = [];
  socket.on('message', data => events.push(JSON.parse(data)));
  await once(socket, 'open');

  /** Events arrive in order, so every earlier event precedes a sentinel published now. */
  async function listEvents(type) {
    const sentinel = { type: 'changed', topic: `sentinel-${randomUUID()}` };
    await publishLiveEvent(server.dependencies.database.db, member.id, sentinel);
    await vi.waitUntil(() => events.some(({ topic }) => topic === sentinel.topic), 20_000);
    return events.filter(event => event.type === type && !event.topic?.startsWith('sentinel-'));
  }

  return { socket, listEvents };
}
