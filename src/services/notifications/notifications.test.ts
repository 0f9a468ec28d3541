import { MutationObserver } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { buildAlert, seedUnreadAlerts, SHIFT_REMINDER } from '../../../dev/fixtures/alerts';
import { createNotificationDevice } from '../../../dev/testing/notificationDevice';
import { advanceTime } from '../../../dev/testing/renderApp';
import { queryClient } from '../queryClient';
import { signOut } from '../session';

const OFFER = buildAlert();

async function connectDevice(options = {}) {
  const device = createNotificationDevice(options);
  device.api.seed('/alerts/reminders', [SHIFT_REMINDER]);
  await device.connectApp();
  return { ...device, countAccountRequests: () => device.api.listRequests('get', '/me').length };
}

describe('live connection', () => {
  test('the first connection leaves the network to the first screen', async () => {
    const { countAccountRequests } = await connectDevice();
    expect(countAccountRequests()).toBe(1);
  });

  test('what was loaded before the first connection is refetched a second later', async () => {
    const { countAccountRequests } = await connectDevice();
    await advanceTime(1000);
    expect(countAccountRequests()).toBe(2);
  });

  test('a save and the change that it announces refetch once', async () => {
    const { platform, countAccountRequests } = await connectDevice();
    const mutationFn = async () =>
      platform.sockets[0].emitEvent('message', { type: 'changed', topic: 'members' });
    await act(() => new MutationObserver(queryClient, { mutationFn }).mutate());
    await advanceTime(100);
    expect(countAccountRequests()).toBe(2);
  });

  test('an announced change refetches the queries on its topic', async () => {
    const { announceChange, countAccountRequests } = await connectDevice();
    await announceChange('members');
    expect(countAccountRequests()).toBe(2);
  });

  test('a change announced in the background is refetched only on return', async () => {
    const { platform, announceChange, api } = await connectDevice();
    const countRequests = () => api.listRequests('get', '/alerts/unread').length;
    const initialCount = countRequests();
    act(() => platform.setIsFocused(false));
    await announceChange('alerts');
    const backgroundCount = countRequests();
    await act(async () => platform.setIsFocused(true));
    expect([backgroundCount, countRequests()]).toEqual([initialCount, initialCount + 1]);
  });

  test('a reconnection refetches, in case a change was missed', async () => {
    const { emitSocketEvent, countAccountRequests } = await connectDevice();
    await emitSocketEvent('close');
    await advanceTime(1000);
    const disconnectedCount = countAccountRequests();
    await emitSocketEvent('open');
    expect(countAccountRequests()).toBe(disconnectedCount + 1);
  });

  test('a connection without heartbeats is replaced', async () => {
    const { platform } = await connectDevice();
    await advanceTime(62_000);
    expect(platform.sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  test('a connection with heartbeats is kept', async () => {
    const { platform, emitSocketEvent } = await connectDevice();
    await advanceTime(50_000);
    await emitSocketEvent('message', { type: 'heartbeat' });
    await advanceTime(50_000);
    expect(platform.sockets).toMatchObject([{ isClosed: false }]);
  });

  test('the network’s return reconnects at once', async () => {
    const { platform } = await connectDevice();
    act(() => platform.setHasNetwork(false));
    await act(async () => platform.setHasNetwork(true));
    expect(platform.sockets).toHaveLength(2);
  });

  test('resuming after a suspension reconnects at once', async () => {
    const { platform } = await connectDevice();
    act(() => platform.setIsFocused(false));
    jest.setSystemTime(Date.now() + 600_000);
    await act(async () => platform.setIsFocused(true));
    expect(platform.sockets).toHaveLength(2);
  });
});

describe('tray', () => {
  test('a pushed offer is displayed with its two actions', async () => {
    const { notifications, pushAlert } = await connectDevice();
    await pushAlert(OFFER);
    expect(notifications.displayed).toMatchObject([
      { title: OFFER.title, actions: [{ label: 'Accepter' }, { label: 'Refuser' }] },
    ]);
  });

  test('a repeat after a lost acknowledgement is acknowledged but not displayed again', async () => {
    const { api, notifications, pushAlert } = await connectDevice();
    api.isReachable = false;
    await pushAlert(OFFER);
    api.isReachable = true;
    await pushAlert(OFFER);
    expect(notifications.displayed).toHaveLength(1);
    expect(api.listRequests('post', '/alerts/acknowledge')).toMatchObject([
      { body: { alertIds: [OFFER.id] } },
    ]);
  });

  test('an offer sent while disconnected is displayed on connection', async () => {
    const { notifications } = await connectDevice({ alerts: [OFFER] });
    expect(notifications.displayed).toMatchObject([{ title: OFFER.title }]);
  });

  test('of many missed notices, only the newest three are displayed', async () => {
    const alerts = ['a', 'b', 'c', 'd'].map(id =>
      buildAlert({ id, title: id, category: 'schedule' }),
    );
    const { notifications } = await connectDevice({ alerts });
    expect(notifications.displayed.map(({ title }) => title)).toEqual(['a', 'b', 'c']);
  });

  test('a resolved offer leaves the tray', async () => {
    const otherOffer = buildAlert({ id: 'alert-2', title: 'Autre offre' });
    const { api, notifications, announceChange } = await connectDevice({
      alerts: [OFFER, otherOffer],
    });
    seedUnreadAlerts(api, [otherOffer]);
    await announceChange('alerts');
    expect(notifications.displayed).toMatchObject([{ title: 'Autre offre' }]);
  });

  test('without the permission, an offer shows in the app instead', async () => {
    const { notifications, pushAlert } = await connectDevice({ permission: 'denied' });
    await pushAlert(OFFER);
    expect(screen.getByText('Nouvelle offre reçue')).toBeOnTheScreen();
    expect(notifications.displayed).toEqual([]);
  });

  test('signing out leaves no notification, reminder or connection', async () => {
    const { platform, notifications } = await connectDevice({ alerts: [OFFER] });
    await act(signOut);
    expect(notifications).toMatchObject({ displayed: [], scheduled: [] });
    expect(platform.sockets).toMatchObject([{ isClosed: true }]);
  });
});

describe('presses', () => {
  function pressAction({ notifications }, actionId) {
    const data = { path: OFFER.path, refId: OFFER.refId };
    return act(() => notifications.pressNotification({ data, actionId }));
  }

  test('a tap that launches the app opens the notification’s screen', async () => {
    const { notifications, renderApp } = createNotificationDevice();
    notifications.setPressListener = listener => listener({ data: { path: '/alerts' } });
    await renderApp('/more');
    expect(await screen.findByText('Aucune alerte')).toBeOnTheScreen();
  });

  test.each(['accept', 'decline'])('the %s action answers the request', async actionId => {
    const device = await connectDevice();
    await pressAction(device, actionId);
    expect(device.api.listRequests('post', `/replacements/{id}/${actionId}`)).toMatchObject([
      { path: { id: OFFER.refId } },
    ]);
  });

  test('a late acceptance is answered with a notification', async () => {
    const device = await connectDevice();
    device.api.handle('post', '/replacements/{id}/accept', () =>
      Promise.reject(createRefusal(409, 'already_filled')),
    );
    await pressAction(device, 'accept');
    expect(device.notifications.displayed).toMatchObject([{ title: 'Déjà comblé' }]);
  });
});

describe('reminders', () => {
  test('a reminder is scheduled two hours before a shift', async () => {
    const { notifications } = await connectDevice();
    expect(notifications.scheduled).toMatchObject([
      { timestamp: Date.parse('2027-01-15T16:00:00-05:00'), data: { path: '/shifts/shift-1' } },
    ]);
  });

  test('the reminder of a cancelled shift is removed', async () => {
    const { api, notifications, announceChange } = await connectDevice();
    api.seed('/alerts/reminders', []);
    await announceChange('shifts');
    expect(notifications.scheduled).toEqual([]);
  });

  test('reminders are kept when the server is unreachable', async () => {
    const { api, notifications, announceChange } = await connectDevice();
    api.isReachable = false;
    await announceChange('shifts');
    expect(notifications.scheduled).toHaveLength(1);
  });
});
