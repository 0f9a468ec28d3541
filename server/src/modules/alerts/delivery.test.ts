import { beforeEach, describe, expect, test, vi } from 'vitest';
import { connectDevice, raiseAlert } from '../../../test/testAlerts.ts';
import { createTestDepartment } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { HOUR_MS, MINUTE_MS } from '../../time/duration.ts';
import { createWebSocketPushGateway } from './pushGateway.ts';

const server = setUpTestServer();
let admin, member, gateway;

beforeEach(async () => {
  gateway = createWebSocketPushGateway(server.dependencies.database);
  server.dependencies.pushGateway = gateway;
  const department = await createTestDepartment(server);
  admin = department.admin;
  member = await department.addMember();
});

/** graphile-worker schedules a retry by PostgreSQL's clock when that is the later one. */
function retryFailedJobs() {
  return server.setClock(Math.max(Date.now(), vi.getRealSystemTime()) + HOUR_MS);
}

describe('push', () => {
  test('an alert reaches every device of its member', async () => {
    const devices = [await connectDevice(server, member), await connectDevice(server, member)];
    const { refId } = await raiseAlert(server, [member]);
    await server.runDueJobs();
    const data = { kind: 'test_offer', category: 'offers', refId, path: `/records/${refId}` };
    for (const device of devices) {
      expect(await device.listEvents('push')).toMatchObject([
        { title: 'Titre', body: 'Caserne 1', data },
      ]);
    }
  });

  test('a colleague’s device gets no event about the alert', async () => {
    const device = await connectDevice(server, admin);
    await raiseAlert(server, [member]);
    await server.runDueJobs();
    expect(await device.listEvents('push')).toEqual([]);
    expect(await device.listEvents('changed')).not.toContainEqual({
      type: 'changed',
      topic: 'alerts',
    });
  });

  test('an unacknowledged alert is retried three times', async () => {
    const device = await connectDevice(server, member);
    await raiseAlert(server, [member]);
    for (let hourCount = 0; hourCount < 6; hourCount++) await server.advanceClock(HOUR_MS);
    expect(await device.listEvents('push')).toHaveLength(4);
  });

  test('an acknowledged alert is not retried', async () => {
    const device = await connectDevice(server, member);
    await raiseAlert(server, [member]);
    await server.runDueJobs();
    const [{ data }] = await device.listEvents('push');
    await member.post('/alerts/acknowledge', { alertIds: [data.alertId] });
    await server.advanceClock(HOUR_MS);
    expect(await device.listEvents('push')).toHaveLength(1);
  });

  test('a failed send is retried', async () => {
    const device = await connectDevice(server, member);
    vi.spyOn(gateway, 'send').mockRejectedValueOnce(new Error('Gateway unavailable'));
    await raiseAlert(server, [member]);
    await expect(server.runDueJobs()).rejects.toThrow('Gateway unavailable');
    await retryFailedJobs();
    expect(await device.listEvents('push')).toHaveLength(1);
  });

  test('after a crash between sending and recording, the repeat has the same alert id', async () => {
    const device = await connectDevice(server, member);
    const { send } = gateway;
    vi.spyOn(gateway, 'send').mockImplementationOnce(async (...message) => {
      await send(...message);
      throw new Error('Process crashed');
    });
    await raiseAlert(server, [member]);
    await expect(server.runDueJobs()).rejects.toThrow('Process crashed');
    await retryFailedJobs();
    const [alert] = (await member.get('/alerts')).body.items;
    const pushes = await device.listEvents('push');
    expect(pushes.map(({ data }) => data.alertId)).toEqual([alert.id, alert.id]);
  });

  test('a message above PostgreSQL’s notification limit is shortened and delivered', async () => {
    const device = await connectDevice(server, member);
    await raiseAlert(server, [member], { parameters: { stationName: 'é'.repeat(5000) } });
    await server.runDueJobs();
    expect(await device.listEvents('push')).toMatchObject([{ body: 'é'.repeat(500) }]);
  });

  test('resolving an alert tells the member’s devices', async () => {
    const { resolveAlert } = await raiseAlert(server, [member]);
    const device = await connectDevice(server, member);
    await resolveAlert();
    expect(await device.listEvents('changed')).toContainEqual({ type: 'changed', topic: 'alerts' });
  });
});

describe('email', () => {
  test('an offer is not emailed before 60 seconds', async () => {
    await raiseAlert(server, [member]);
    await server.advanceClock(MINUTE_MS - 1);
    expect(server.mailer.messages).toEqual([]);
  });

  test('an unopened offer is emailed after 60 seconds, with a link', async () => {
    const { refId } = await raiseAlert(server, [member]);
    await server.advanceClock(MINUTE_MS);
    expect(server.mailer.messages).toMatchObject([
      { to: member.email, text: expect.stringContaining(`http://tocsin.test/records/${refId}`) },
    ]);
  });

  test('only the members who have not opened the offer are emailed', async () => {
    await raiseAlert(server, [member, admin]);
    await member.post('/alerts/read');
    await server.advanceClock(MINUTE_MS);
    expect(server.mailer.messages).toMatchObject([{ to: admin.email }]);
  });

  test('a resolved offer is not emailed', async () => {
    const { resolveAlert } = await raiseAlert(server, [member]);
    await resolveAlert();
    await server.advanceClock(MINUTE_MS);
    expect(server.mailer.messages).toEqual([]);
  });

  test('an alert that is not an offer is not emailed', async () => {
    await raiseAlert(server, [member], { kindName: 'test_notice' });
    await server.advanceClock(HOUR_MS);
    expect(server.mailer.messages).toEqual([]);
  });

  test('a refused email is retried without repeating the others', async () => {
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('Mailbox busy'));
    await raiseAlert(server, [member, admin]);
    await expect(server.advanceClock(MINUTE_MS)).rejects.toThrow('Mailbox busy');
    await retryFailedJobs();
    expect(server.mailer.messages.map(({ to }) => to).sort()).toEqual(
      [admin.email, member.email].sort(),
    );
  });
});
