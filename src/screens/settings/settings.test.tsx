import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { buildAlert } from '../../../dev/fixtures/alerts';
import { createNotificationDevice } from '../../../dev/testing/notificationDevice';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { advanceTime, createTestDevice } from '../../../dev/testing/renderApp';
import { PALETTES } from '../../constants/colors';

async function openScreen(path, options = {}) {
  const device = createNotificationDevice(options);
  const time = '2027-01-11T23:30:00+00:00';
  device.api.seed('/sessions', [
    { id: 'session-2', deviceName: 'iPad', createdAt: time, refreshedAt: time, isCurrent: false },
  ]);
  device.api.handle('patch', '/me/profile', () => device.member);
  await device.connectApp(path);
  return { ...device, pressText: async text => device.user.press(await screen.findByText(text)) };
}

describe('settings', () => {
  test('a new language applies to the screen and the profile', async () => {
    const { api, pressText } = await openScreen('/settings');
    await pressText('Langue');
    await pressText('English');
    expect(await screen.findByText('Signed-in devices')).toBeOnTheScreen();
    expect(api.listRequests('patch', '/me/profile')).toMatchObject([{ body: { language: 'en' } }]);
  });

  test('a language chosen offline reaches the profile on reconnection', async () => {
    const { api, pressText } = await openScreen('/settings');
    api.isReachable = false;
    await pressText('Langue');
    await pressText('English');
    api.isReachable = true;
    await advanceTime(10_000);
    expect(api.listRequests('patch', '/me/profile')).toMatchObject([{ body: { language: 'en' } }]);
  });

  test("the account's departments can be opened on a tablet", async () => {
    const { user, renderApp } = createTestDevice({ width: 820 });
    await renderApp('/settings');
    await user.press(await screen.findByText('Mes services'));
    expect(await screen.findByRole('button', { name: 'Quitter ce service' })).toBeOnTheScreen();
  });

  test('the dark theme applies at once', async () => {
    const { pressText } = await openScreen('/settings');
    await pressText('Thème');
    await pressText('Sombre');
    expect(screen.getByText('Langue')).toHaveStyle({ color: PALETTES.dark.onSurface });
  });

  test('turning dictation off is stored on the device', async () => {
    const { platform } = await openScreen('/settings');
    fireEvent(await screen.findByLabelText('Dictée'), 'valueChange', false);
    expect(await platform.keyValueStorage.getItem('dictation')).toContain('"isEnabled":false');
  });

  test('a device’s last activity is in department time', async () => {
    await openScreen('/settings');
    expect(await screen.findByText('Actif le 11 janvier à 18 h 30')).toBeOnTheScreen();
  });

  test('another device can be signed out', async () => {
    const { user, pressText } = await openScreen('/settings');
    await user.press(await screen.findByRole('button', { name: 'Déconnecter iPad' }));
    await pressText('Déconnecter');
    await advanceTime(1000);
    expect(screen.queryByText('iPad')).not.toBeOnTheScreen();
  });
});

describe('notification settings', () => {
  const PATH = '/settings/notifications';

  test('a muted category is not displayed', async () => {
    const { notifications, pushAlert } = await openScreen(PATH);
    fireEvent(await screen.findByLabelText('Matériel'), 'valueChange', false);
    await pushAlert(buildAlert({ category: 'equipment' }));
    expect(notifications.displayed).toEqual([]);
  });

  test('once permitted, the test button displays a notification', async () => {
    const { notifications, pressText } = await openScreen(PATH, { permission: 'undetermined' });
    await pressText('Activer');
    await pressText('Tester les notifications');
    expect(notifications.displayed).toMatchObject([{ title: 'Notification d’essai' }]);
  });

  test('a denied permission leads to the system setting', async () => {
    const { notifications, pressText } = await openScreen(PATH, { permission: 'denied' });
    await pressText('Réglages');
    expect(notifications.settingsOpenCount).toBe(1);
  });

  test('a permission granted in the system setting is noticed on return', async () => {
    const { platform, notifications } = await openScreen(PATH, { permission: 'denied' });
    await screen.findByText('Notifications désactivées');
    act(() => platform.setIsFocused(false));
    notifications.permission = 'granted';
    await act(async () => platform.setIsFocused(true));
    expect(screen.queryByText('Notifications désactivées')).not.toBeOnTheScreen();
  });

  test.each([
    ['Activer', 1],
    ['Non merci', 0],
  ])('answering "%s" to the proposal starts the service %i times', async (answer, startCount) => {
    const { platform, user, connectApp } = createNotificationDevice();
    platform.backgroundService = { start: jest.fn(), stop: jest.fn() };
    await connectApp('/');
    await user.press(await screen.findByText(answer));
    expect(platform.backgroundService.start).toHaveBeenCalledTimes(startCount);
    expect(screen.queryByText(answer)).not.toBeOnTheScreen();
  });
});

describe('alert centre', () => {
  const alerts = [
    buildAlert({ id: 'alert-1', title: 'Première', path: '/members/member-1' }),
    buildAlert({ id: 'alert-2', title: 'Deuxième', path: '/members/member-2' }),
  ];

  test('the dashboard’s bell leads to the unread alerts', async () => {
    const { user } = await openScreen('/', { alerts });
    await user.press(await screen.findByRole('button', { name: 'Alertes (2)' }));
    expect(await screen.findByText('2 non lues')).toBeOnTheScreen();
  });

  test('opening an alert marks only that one as read', async () => {
    const { api, pressText } = await openScreen('/alerts', { alerts });
    await pressText('Deuxième');
    await advanceTime();
    expect(api.listRequests('post', '/alerts/read')).toMatchObject([
      { body: { alertIds: ['alert-2'] } },
    ]);
  });

  test('every alert can be marked as read at once', async () => {
    const { api, user } = await openScreen('/alerts', { alerts });
    await user.press(await screen.findByRole('button', { name: 'Tout marquer comme lu' }));
    expect(api.listRequests('post', '/alerts/read').map(({ body }) => body)).toEqual([{}]);
  });
});

describe('the calendar feed', () => {
  const url = 'https://tocsin.test/api/calendar-feeds/token/shifts.ics';

  async function openFeed(createdAt) {
    const { api, renderApp } = createTestDevice();
    api.handle('get', '/calendar-feed', () => ({ createdAt }));
    api.handle('post', '/calendar-feed', () => ({ url }));
    await renderApp('/settings/calendar');
    return api;
  }

  test('shares its new URL', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openFeed(null);
    await pressButtons('Créer mon lien', /Copier ou envoyer le lien/);
    expect(share).toHaveBeenCalledWith({ message: url });
  });

  test('is revoked after a confirmation', async () => {
    const api = await openFeed('2027-01-05T09:00:00-05:00');
    await pressButtons('Désactiver le lien', 'Désactiver');
    expect(api.listRequests('delete', '/calendar-feed')).toHaveLength(1);
  });
});
