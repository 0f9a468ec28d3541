import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { createFakeOfflineServices } from '../../../dev/fakes/offline';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { buildAvailability } from '../../../dev/fixtures/availability';
import { setIsOnline } from '../../../dev/testing/connection';
import { advanceTime, createTestDevice } from '../../../dev/testing/renderApp';
import * as fileLane from '../../services/offline/fileLane';
import { getOwnerKey } from '../../services/offline/owner';
import { startQueueSender } from '../../services/offline/queueSender';
import { readQueue } from '../../services/offline/queueStorage';
import { enqueueFiles, enqueueWrite } from '../../services/offline/writeQueue';
import { signIn, signOut } from '../../services/session';

const APPLIED = { entity: buildAvailability(), applied: true };
const NIGHT = { start: '2027-01-15T18:00', end: '2027-01-16T06:00', available: true };
const MINUTE_MS = 60_000;

afterEach(() => jest.restoreAllMocks());

function enqueueWrites(...ids) {
  const enqueueOne = id =>
    enqueueWrite('put', '/availability/{id}', {
      id,
      body: NIGHT,
      summary: { title: id, details: ['Détail saisi'] },
    });
  return act(() => Promise.all(ids.map(enqueueOne)));
}

async function openSyncScreen({ isOnline = true } = {}) {
  const device = createTestDevice();
  const { api, platform, renderApp } = device;
  await renderApp('/sync');
  await screen.findByText('Tout est envoyé');
  await setIsOnline(device, isOnline);
  const listWrites = () => api.listRequests('put', '/availability/{id}');
  return {
    ...device,
    listWrites,
    listSentIds: () => listWrites().map(({ path }) => path.id),
    handleWrites: handler => api.handle('put', '/availability/{id}', handler),
    restartApp: (path = '/sync') => {
      screen.unmount();
      // The locks of a process end with it.
      platform.tabs = createFakeOfflineServices().tabs;
      return renderApp(path);
    },
    signInAs: async account => {
      api.handle('post', '/auth/verify', () => ({
        accessToken: 'access',
        refreshToken: 'refresh',
      }));
      api.handle('get', '/me', () => account);
      await act(() => signIn(account.email, '123456'));
      await advanceTime(MINUTE_MS);
    },
  };
}

test('writes queued offline are sent in order when the connection returns', async () => {
  const device = await openSyncScreen({ isOnline: false });
  await enqueueWrites('first', 'second', 'third');
  await setIsOnline(device, true);

  expect(device.listSentIds()).toEqual(['first', 'second', 'third']);
  expect(screen.getByText('Tout est envoyé')).toBeOnTheScreen();
});

test('a write is dated when it was made, not when it is sent', async () => {
  const device = await openSyncScreen({ isOnline: false });
  jest.setSystemTime(Date.parse('2027-01-12T15:00:00Z'));
  await enqueueWrites('night');
  await advanceTime(MINUTE_MS);
  await setIsOnline(device, true);

  expect(device.listWrites()[0].body.editedAt).toBe('2027-01-12T15:00:00.000Z');
});

test('writes keep their order when the clock is set back', async () => {
  const device = await openSyncScreen({ isOnline: false });
  await enqueueWrites('first');
  jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
  await enqueueWrites('second');
  await setIsOnline(device, true);

  expect(device.listSentIds()).toEqual(['first', 'second']);
});

test('a write whose response is lost is sent again unchanged', async () => {
  const { handleWrites, listWrites } = await openSyncScreen();
  handleWrites(jest.fn(() => APPLIED).mockRejectedValueOnce(new AxiosError('Network Error')));
  await enqueueWrites('night');
  await advanceTime(MINUTE_MS);

  const [firstAttempt] = listWrites();
  expect(listWrites()).toEqual([firstAttempt, firstAttempt]);
  expect(await readQueue(getOwnerKey())).toEqual([]);
});

test('a write is still retried after half an hour of server errors', async () => {
  const { handleWrites } = await openSyncScreen();
  handleWrites(() => Promise.reject(createRefusal(500, 'internal_error')));
  await enqueueWrites('night');
  await advanceTime(30 * MINUTE_MS);
  const applyWrite = jest.fn(() => APPLIED);
  handleWrites(applyWrite);
  await advanceTime(MINUTE_MS);

  expect(applyWrite).toHaveBeenCalledTimes(1);
});

test.each([
  ['returning to the app', ({ platform }) => act(() => platform.setIsFocused(true))],
  ['the retry button', ({ user }) => user.press(screen.getByRole('button', { name: 'Réessayer' }))],
])('%s skips the retry delay', async (_trigger, triggerRetry) => {
  const device = await openSyncScreen();
  device.handleWrites(() => Promise.reject(createRefusal(500, 'internal_error')));
  await enqueueWrites('night');
  await advanceTime();
  await triggerRetry(device);
  await advanceTime();

  expect(device.listSentIds()).toEqual(['night', 'night']);
});

test('a write in flight when the app closes is sent after the restart', async () => {
  const { handleWrites, restartApp, listSentIds } = await openSyncScreen();
  handleWrites(jest.fn(() => APPLIED).mockReturnValueOnce(new Promise(() => {})));
  await enqueueWrites('night');
  await advanceTime();
  await restartApp();

  expect(await screen.findByText('Tout est envoyé')).toBeOnTheScreen();
  expect(listSentIds()).toEqual(['night', 'night']);
});

test('two senders send each write once', async () => {
  const { listSentIds } = await openSyncScreen();
  const stopSecondSender = startQueueSender(getOwnerKey(), () => {});
  await enqueueWrites('first', 'second');
  await advanceTime(MINUTE_MS);
  stopSecondSender();

  expect(listSentIds()).toEqual(['first', 'second']);
});

test('a stalled upload does not delay records', async () => {
  const { listSentIds } = await openSyncScreen();
  jest.spyOn(fileLane, 'uploadQueuedFile').mockReturnValue(new Promise(() => {}));
  const file = { key: 'photo-1', name: 'photo.jpg', contentType: 'image/jpeg' };
  await act(() => enqueueFiles([file], { title: 'Photo', details: [] }));
  await enqueueWrites('night');
  await advanceTime();

  expect(listSentIds()).toEqual(['night']);
  expect(screen.getByText('Photo')).toBeOnTheScreen();
});

test('a toast tells the user that a later edit was kept', async () => {
  const { handleWrites } = await openSyncScreen();
  handleWrites(() => ({ ...APPLIED, applied: false }));
  await enqueueWrites('night');

  expect(await screen.findByText(/une modification plus récente/)).toBeOnTheScreen();
});

describe('when the storage is full', () => {
  test('the read cache is deleted to make room for a write', async () => {
    const { platform } = await openSyncScreen({ isOnline: false });
    await platform.keyValueStorage.setItem('cache|large', 'x'.repeat(50_000));
    platform.setStorageCapacity(50_000);
    await enqueueWrites('night');

    expect(await readQueue(getOwnerKey())).toHaveLength(1);
  });

  test('a write that cannot be stored is rejected', async () => {
    const { platform } = await openSyncScreen();
    platform.setStorageCapacity(0);

    await expect(async () => enqueueWrites('night')).rejects.toMatchObject({
      code: 'storage_full',
    });
  });
});

describe('a refused write', () => {
  async function refuseFirstWrite() {
    const device = await openSyncScreen();
    device.handleWrites(
      jest.fn(() => APPLIED).mockRejectedValueOnce(createRefusal(403, 'not_permitted')),
    );
    await enqueueWrites('refused', 'accepted');
    await advanceTime(MINUTE_MS);
    return device;
  }

  test('does not block later writes', async () => {
    const { listSentIds } = await refuseFirstWrite();

    expect(listSentIds()).toEqual(['refused', 'accepted']);
  });

  test('stays visible with its content and reason after a restart', async () => {
    const { restartApp } = await refuseFirstWrite();
    await restartApp();

    expect(await screen.findByText('Détail saisi')).toBeOnTheScreen();
    expect(screen.getByText('Action non autorisée')).toBeOnTheScreen();
  });

  test('can be sent again', async () => {
    const { user, listSentIds } = await refuseFirstWrite();
    await user.press(screen.getByRole('button', { name: 'Renvoyer' }));
    await screen.findByText('Tout est envoyé');

    expect(listSentIds()).toEqual(['refused', 'accepted', 'refused']);
  });

  test('can be discarded', async () => {
    const { user } = await refuseFirstWrite();
    await user.press(screen.getByRole('button', { name: 'Abandonner' }));
    await user.press(await screen.findByRole('button', { name: 'Effacer la saisie' }));
    await screen.findByText('Tout est envoyé');

    expect(await readQueue(getOwnerKey())).toEqual([]);
  });
});

describe('when the session ends', () => {
  test('signing out warns about pending writes', async () => {
    const { user, restartApp } = await openSyncScreen({ isOnline: false });
    await enqueueWrites('first', 'second');
    await restartApp('/settings');
    await user.press(await screen.findByRole('button', { name: 'Déconnexion' }));

    expect(await screen.findByText(/2 saisies n’ont pas encore été envoyées/)).toBeOnTheScreen();
  });

  test('a write that got a 401 is sent after the next sign-in', async () => {
    const { api, account, handleWrites, signInAs } = await openSyncScreen();
    const refuseSession = () => Promise.reject(createRefusal(401, 'unauthenticated'));
    api.handle('post', '/auth/refresh', refuseSession);
    handleWrites(refuseSession);
    await enqueueWrites('night');
    await screen.findByRole('button', { name: 'Recevoir un code' });
    const applyWrite = jest.fn(() => APPLIED);
    handleWrites(applyWrite);
    await signInAs(account);

    expect(applyWrite).toHaveBeenCalledTimes(1);
  });

  test('another account neither sends nor deletes the pending writes', async () => {
    const device = await openSyncScreen({ isOnline: false });
    const owner = getOwnerKey();
    await enqueueWrites('night');
    await act(signOut);
    await setIsOnline(device, true);
    await device.signInAs({ ...device.account, id: 'account-2' });

    expect(device.listSentIds()).toEqual([]);
    expect(await readQueue(owner)).toHaveLength(1);
  });
});
