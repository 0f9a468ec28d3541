import type {
  DeviceNotification,
  LiveSocket,
  NotificationPermission,
  NotificationPress,
  Notifications,
  NotificationServices,
  ScheduledNotification,
} from '../../src/platform/notifications';
import type { Schemas } from '../../src/services/apiTypes';

interface FakeSocket extends LiveSocket {
  isClosed: boolean;
  emitEvent(type: 'open' | 'close' | 'message', message?: Schemas['LiveEvent']): void;
}

interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  displayed: DeviceNotification[];
  scheduled: ScheduledNotification[];
  settingsOpenCount: number;
  pressNotification(press: NotificationPress): Promise<void>;
}

export interface FakeNotificationServices extends NotificationServices {
  /** Every socket that the app has opened, oldest first. */
  sockets: FakeSocket[];
  notifications: FakeNotifications;
}

function createFakeSocket(): FakeSocket {
  const listeners = new Map<string, (event: { data?: unknown }) => void>();
  const socket: FakeSocket = {
    isClosed: false,
    addEventListener: (type: string, listener: (event: { data?: unknown }) => void) =>
      void listeners.set(type, listener),
    emitEvent: (type, message) => listeners.get(type)?.({ data: JSON.stringify(message) }),
    close: () => {
      socket.isClosed = true;
    },
  };
  return socket;
}

function createFakeNotifications(): FakeNotifications {
  const fake: FakeNotifications = {
    permission: 'granted',
    displayed: [],
    scheduled: [],
    settingsOpenCount: 0,
    pressNotification: () => Promise.reject(new Error('setPressListener was not called')),
    getPermission: async () => fake.permission,
    requestPermission: async () => {
      if (fake.permission === 'undetermined') fake.permission = 'granted';
      return fake.permission;
    },
    openSettings: async () => {
      fake.settingsOpenCount += 1;
    },
    displayNotification: async notification => void fake.displayed.push(notification),
    listDisplayedIds: async () => fake.displayed.map(({ id }) => id),
    cancelDisplayed: async ids => {
      fake.displayed = fake.displayed.filter(({ id }) => !ids.includes(id));
    },
    replaceScheduled: async notifications => {
      fake.scheduled = notifications;
    },
    setPressListener: listener => {
      fake.pressNotification = listener;
    },
  };
  return fake;
}

export function createFakeNotificationServices(): FakeNotificationServices {
  const sockets: FakeSocket[] = [];
  return {
    sockets,
    openSocket: () => {
      const socket = createFakeSocket();
      sockets.push(socket);
      return socket;
    },
    notifications: createFakeNotifications(),
    backgroundService: null,
  };
}
