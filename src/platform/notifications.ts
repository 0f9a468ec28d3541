export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export type NotificationData = {
  /** The app path that a tap opens. */
  path: string;
  refId?: string;
};

export interface DeviceNotification {
  /** Displaying an id again replaces that notification. */
  id: string;
  title: string;
  body: string;
  channel: { id: string; name: string; importance: 'low' | 'default' | 'high' };
  data: NotificationData;
  actions?: { id: string; label: string }[];
}

export interface ScheduledNotification extends DeviceNotification {
  /** Epoch milliseconds. A notification whose time has passed is skipped. */
  timestamp: number;
}

export interface NotificationPress {
  data: NotificationData;
  /** Undefined for a tap on the notification itself. */
  actionId?: string;
}

/** Keeps the app running in the background, behind a permanent notification. */
export interface BackgroundService {
  start(notification: DeviceNotification): Promise<void>;
  stop(): Promise<void>;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Null where the app cannot open the system's settings. */
  openSettings: (() => Promise<void>) | null;
  displayNotification(notification: DeviceNotification): Promise<void>;
  listDisplayedIds(): Promise<string[]>;
  cancelDisplayed(ids: string[]): Promise<void>;
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  /** Called once, at startup. `listener` also gets the press that launched the app. */
  setPressListener(listener: (press: NotificationPress) => Promise<void>): void;
}

/** The part of a WebSocket that the live connection uses. */
export interface LiveSocket {
  addEventListener(type: 'open' | 'close', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  close(): void;
}

export interface NotificationServices {
  openSocket(url: string): LiveSocket;
  notifications: Notifications;
  /** Null except on Android. */
  backgroundService: BackgroundService | null;
}
