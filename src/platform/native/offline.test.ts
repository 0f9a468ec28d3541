import AsyncStorage from '@react-native-async-storage/async-storage';
import { DeviceEventEmitter, NativeModules } from 'react-native';

const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// NetInfo reads its native module when it is first imported.
const { offlineServices } = jest.requireActual('./offline');

async function reportNativeState(state) {
  const listener = jest.fn();
  getCurrentState.mockResolvedValue(state);
  const unsubscribe = offlineServices.subscribeToNetwork(listener);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(0);
  unsubscribe();
  return listener;
}

beforeEach(() => {
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
});

test.each([
  [{ type: 'wifi', isConnected: true }, true],
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: null }, true],
])('native state %o reports hasNetwork = %s', async (state, expected) => {
  expect(await reportNativeState(state)).toHaveBeenLastCalledWith(expected);
});

test('NetInfo sends no reachability request', async () => {
  await reportNativeState({ type: 'cellular', isConnected: true });

  expect(fetch).not.toHaveBeenCalled();
});

describe('a value of several megabytes', () => {
  const { keyValueStorage } = offlineServices;
  // The leading character puts a surrogate pair across the first part boundary.
  const largeValue = `é${'🚒'.repeat(800_000)}`;

  beforeEach(() => keyValueStorage.setItem('large', largeValue));

  test('is read back unchanged', async () => {
    expect(await keyValueStorage.getItem('large')).toBe(largeValue);
  });

  test('is listed under one key', async () => {
    expect(await keyValueStorage.getAllKeys()).toEqual(['large']);
  });

  test('is stored in well-formed rows under 2 MB', async () => {
    for (const [, row] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) {
      expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
      expect(row.isWellFormed()).toBe(true);
    }
  });

  test('leaves no row once it is replaced and removed', async () => {
    await keyValueStorage.setItem('large', 'small');
    await keyValueStorage.removeItem('large');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
