import { DeviceEventEmitter, NativeModules } from 'react-native';

const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
jest.mock('@react-native-async-storage/async-storage', () => ({}));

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
