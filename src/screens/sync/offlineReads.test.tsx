import { act, screen } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { buildMember } from '../../../dev/fixtures/personnel';
import { setIsOnline } from '../../../dev/testing/connection';
import { advanceTime, createTestDevice } from '../../../dev/testing/renderApp';
import { readStoredItems } from '../../services/offline/storedItems';
import { reloadAccount, signOut } from '../../services/session';
import { refreshAccessToken } from '../../services/tokens';

const COLLEAGUE = buildMember({ id: 'member-2', displayName: 'Noah Bouchard' });
const DAY_MS = 24 * 60 * 60_000;

async function openCachedMemberList() {
  const device = createTestDevice();
  device.api.seed('/members', [COLLEAGUE]);
  await device.renderApp('/members');
  await screen.findByText('Noah Bouchard');
  await advanceTime(10);
  return {
    ...device,
    restartApp: (path = '/members') => {
      screen.unmount();
      return device.renderApp(path);
    },
  };
}

test('a cold start without a network shows the stored data and its age', async () => {
  const device = await openCachedMemberList();
  await setIsOnline(device, false);
  jest.setSystemTime(Date.now() + DAY_MS);
  await device.restartApp();

  expect(await screen.findByText('Hors ligne · données du 12 janvier')).toBeOnTheScreen();
  expect(screen.getByText('Noah Bouchard')).toBeOnTheScreen();
});

test('a screen that was never opened works offline', async () => {
  const device = await openCachedMemberList();
  await advanceTime(5000);
  await setIsOnline(device, false);
  await device.restartApp('/availability');

  expect(await screen.findByText('Toute la journée')).toBeOnTheScreen();
});

test('restored data is revalidated, however recent it is', async () => {
  const { api, restartApp } = await openCachedMemberList();
  api.seed('/members', [{ ...COLLEAGUE, displayName: 'Noah Bouchard-Roy' }]);
  await restartApp();
  await advanceTime(10);

  expect(screen.getByText('Noah Bouchard-Roy')).toBeOnTheScreen();
});

test('data older than 30 days is not restored', async () => {
  const device = await openCachedMemberList();
  await setIsOnline(device, false);
  jest.setSystemTime(Date.now() + 31 * DAY_MS);
  await device.restartApp();

  expect(await screen.findByText('Connexion Internet requise')).toBeOnTheScreen();
});

test('data that the server has since refused does not reappear offline', async () => {
  const device = await openCachedMemberList();
  device.api.handle('get', '/members', () => Promise.reject(createRefusal(403, 'not_permitted')));
  await device.restartApp();
  await screen.findByText('Accès non autorisé');
  await setIsOnline(device, false);
  await device.restartApp();

  expect(await screen.findByText('Connexion Internet requise')).toBeOnTheScreen();
});

test('the banner reports an unreachable server until it answers again', async () => {
  const { api, restartApp } = await openCachedMemberList();
  api.isReachable = false;
  await restartApp();
  const banner = await screen.findByText('Serveur injoignable · données de 9 h');
  api.isReachable = true;
  await advanceTime(10_000);

  expect(banner).not.toBeOnTheScreen();
});

test.each([
  ['a sign-out', signOut],
  [
    'a refused refresh',
    ({ api }) => {
      api.handle('post', '/auth/refresh', () =>
        Promise.reject(createRefusal(401, 'unauthenticated')),
      );
      return Promise.allSettled([refreshAccessToken()]);
    },
  ],
  [
    'a lost membership',
    ({ api, account }) => {
      api.handle('get', '/me', () => ({ ...account, memberships: [] }));
      return reloadAccount();
    },
  ],
])('%s deletes the read cache', async (_cause, endAccess) => {
  const device = await openCachedMemberList();
  await act(() => endAccess(device));
  await advanceTime(10);

  expect(await readStoredItems('cache|')).toEqual([]);
});

test('a sign-out in another tab signs this one out', async () => {
  const { platform } = await openCachedMemberList();
  act(() => platform.receiveTabMessage(JSON.stringify({ type: 'sessionChanged', account: null })));

  expect(await screen.findByRole('button', { name: 'Recevoir un code' })).toBeOnTheScreen();
});

test('a sign-out during the offline download reports no error', async () => {
  const { api, platform } = await openCachedMemberList();
  api.handle('get', '/ranks', () => new Promise(() => {}));
  await advanceTime(3000);
  expect(api.listRequests('get', '/ranks')).toHaveLength(1);

  await act(() => signOut());
  await advanceTime(100);

  expect(platform.reportedErrors).toEqual([]);
});

test('a refresh that is answered after a sign-out stores no token', async () => {
  const { api, platform } = await openCachedMemberList();
  api.handle('post', '/auth/refresh', async () => {
    await signOut();
    return { accessToken: 'access', refreshToken: 'refresh' };
  });
  await act(() => Promise.allSettled([refreshAccessToken()]));

  expect(await platform.tokenStorage.readRefreshToken()).toBeUndefined();
});
