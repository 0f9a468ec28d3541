// Only Notifee's native module is replaced, so its own validators check every payload.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AppRegistry,
  AppState,
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
} from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const NATIVE_METHODS = [
  'addListener',
  'removeListeners',
  'cancelTriggerNotifications',
  'createChannel',
  'createTriggerNotification',
  'displayNotification',
  'getInitialNotification',
  'getNotificationSettings',
  'openNotificationSettings',
  'requestPermission',
  'setNotificationCategories',
  'stopForegroundService',
];
const AUTHORIZATION = { notDetermined: -1, denied: 0, authorized: 1 };
const EVENT_TYPES = { dismissed: 0, press: 1, actionPress: 2 };
const OFFER = {
  id: 'alert:1',
  title: 'Remplacement offert',
  body: 'Caserne 1',
  channel: { id: 'offers', name: 'Offres', importance: 'high' },
  data: { path: '/replacements/1', refId: '1' },
  actions: [{ id: 'accept', label: 'Accepter' }],
};

const isAndroid = Platform.OS === 'android';
const native = Object.fromEntries(NATIVE_METHODS.map(name => [name, jest.fn(async () => null)]));
NativeModules.NotifeeApiModule = { ...native, ANDROID_API_LEVEL: 36 };
const headlessTasks = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((key, getTask) => headlessTasks.set(key, getTask));
jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);
const { notifications, backgroundService } =
  jest.requireActual('./notifications').notificationServices;

function setAuthorization(authorizationStatus) {
  native.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  native.requestPermission.mockResolvedValue({ authorizationStatus });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('the permission is undetermined before the first prompt', async () => {
  setAuthorization(isAndroid ? AUTHORIZATION.denied : AUTHORIZATION.notDetermined);
  expect(await notifications.getPermission()).toBe('undetermined');
});

test.each([
  ['granted', AUTHORIZATION.authorized],
  ['denied', AUTHORIZATION.denied],
])('a prompt can leave the permission %s', async (expected, authorization) => {
  setAuthorization(authorization);
  expect(await notifications.requestPermission()).toBe(expected);
});

test('the system’s settings open', async () => {
  await notifications.openSettings();
  expect(isAndroid ? native.openNotificationSettings : Linking.openSettings).toHaveBeenCalled();
});

test('an unavailable notification manager rejects the display', async () => {
  native.displayNotification.mockRejectedValueOnce(new Error('Service unavailable'));
  await expect(notifications.displayNotification(OFFER)).rejects.toThrow('Service unavailable');
});

test('only future reminders are scheduled', async () => {
  await notifications.replaceScheduled([
    { ...OFFER, actions: undefined, id: 'past', timestamp: Date.now() - 1 },
    { ...OFFER, actions: undefined, id: 'future', timestamp: Date.now() + 60_000 },
  ]);
  expect(native.createTriggerNotification.mock.calls.map(([{ id }]) => id)).toEqual(['future']);
});

test.each([
  ['press', [{ data: OFFER.data }]],
  ['actionPress', [{ data: OFFER.data, actionId: 'accept' }]],
  ['dismissed', []],
])('a native %s event gives the listener %j', (eventName, expectedPresses) => {
  const presses = [];
  notifications.setPressListener(async press => presses.push(press));
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EVENT_TYPES[eventName],
    detail: { notification: OFFER, pressAction: { id: 'accept' } },
  });
  expect(presses).toEqual(expectedPresses);
});

if (isAndroid) {
  test('an offer goes to a high-importance channel, with its buttons', async () => {
    await notifications.displayNotification(OFFER);
    expect(native.createChannel.mock.calls).toMatchObject([[{ id: 'offers', importance: 4 }]]);
    expect(native.displayNotification.mock.calls).toMatchObject([
      [{ android: { channelId: 'offers', actions: [{ pressAction: { id: 'accept' } }] } }],
    ]);
  });

  test('the notification that launched the app is reported as a tap', async () => {
    native.getInitialNotification.mockResolvedValueOnce({ notification: OFFER });
    expect(await new Promise(notifications.setPressListener)).toEqual({ data: OFFER.data });
  });

  test('the foreground service starts while the app is active', async () => {
    AppState.currentState = 'active';
    await backgroundService.start(OFFER);
    expect(native.displayNotification.mock.calls).toMatchObject([
      [{ android: { asForegroundService: true } }],
    ]);
  });

  test('the foreground service does not start from the background', async () => {
    AppState.currentState = 'background';
    await backgroundService.start(OFFER);
    expect(native.displayNotification).not.toHaveBeenCalled();
  });

  test('stopping the foreground service ends its task', async () => {
    const task = headlessTasks.get('app.notifee.foreground-service-headless-task')()({});
    await backgroundService.stop();
    await expect(task).resolves.toBeUndefined();
  });
} else {
  test('an offer refers to the category that has its buttons', async () => {
    await notifications.displayNotification(OFFER);
    const [[category]] = native.setNotificationCategories.mock.lastCall;
    expect(category.actions).toMatchObject([{ id: 'accept', title: 'Accepter' }]);
    expect(native.displayNotification.mock.calls).toMatchObject([
      [{ ios: { categoryId: category.id } }],
    ]);
  });

  test('a button opens the app', async () => {
    await notifications.displayNotification(OFFER);
    const [[category]] = native.setNotificationCategories.mock.lastCall;
    expect(category.actions).toMatchObject([{ foreground: true }]);
  });

  test('the background service is unavailable', () => {
    expect(backgroundService).toBeNull();
  });
}
