import { setTimeout as sleep } from 'node:timers/promises';
import { openLiveSocket } from '../../server/test/liveSocket.ts';

const RECONNECT_DELAY_MS = 300;

/** Receives alerts as the app does: pushed while connected, and fetched after each reconnection. */
export function startLiveDevice(cluster, member) {
  const alertIds = new Set();
  let socket;
  let isStopped = false;

  async function receiveAlerts(ids) {
    for (const id of ids) alertIds.add(id);
    if (ids.length > 0) await cluster.callApi(member, 'POST', '/alerts/read', { alertIds: ids });
  }

  async function catchUp() {
    const { items } = await cluster.callApi(member, 'GET', '/alerts/unread');
    await receiveAlerts(items.map(({ id }) => id));
  }

  async function runConnection() {
    const { token } = await cluster.callApi(member, 'POST', '/live/token', {
      pushToken: member.id,
    });
    if (isStopped) return;
    const tasks = [];
    socket = openLiveSocket(cluster.getNextUrl(), token);
    socket.on('open', () => tasks.push(catchUp()));
    socket.on('message', message => {
      const event = JSON.parse(message);
      if (event.type === 'push') tasks.push(receiveAlerts([event.data.alertId]));
    });
    await new Promise(resolve => socket.on('error', resolve).on('close', resolve));
    await Promise.all(tasks);
  }

  async function stayConnected() {
    while (!isStopped) {
      await runConnection();
      await sleep(RECONNECT_DELAY_MS);
    }
  }

  const completion = stayConnected();
  return {
    memberId: member.id,
    alertIds,
    stop() {
      isStopped = true;
      socket?.terminate();
      return completion;
    },
  };
}
