import type {
  NotificationPermission,
  NotificationServices,
  ScheduledNotification,
} from '../../src/platform/notifications';
import { cancelDisplayed, displayNotification, listDisplayedIds } from './notifications/tray';

const PERMISSIONS = { default: 'undetermined', granted: 'granted', denied: 'denied' } as const;
/** A longer delay overflows setTimeout, which then fires at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** False without HTTPS, and in iOS Safari until the app is added to the home screen. */
const isSupported = 'Notification' in window && 'serviceWorker' in navigator;

let scheduledTimers: number[] = [];

async function getPermission(): Promise<NotificationPermission> {
  return isSupported ? PERMISSIONS[Notification.permission] : 'unavailable';
}

/** Browsers cannot schedule a notification, so these last only as long as the tab. */
async function replaceScheduled(notifications: ScheduledNotification[]): Promise<void> {
  scheduledTimers.forEach(timer => window.clearTimeout(timer));
  scheduledTimers = notifications.flatMap(notification => {
    const delayMs = notification.timestamp - Date.now();
    if (delayMs <= 0 || delayMs > MAX_TIMEOUT_MS) return [];
    return window.setTimeout(() => displayNotification(notification), delayMs);
  });
}

export const notificationServices: NotificationServices = {
  openSocket: url => new WebSocket(url),
  notifications: {
    getPermission,
    requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
    openSettings: null,
    displayNotification,
    listDisplayedIds,
    cancelDisplayed,
    replaceScheduled,
    setPressListener: listener =>
      navigator.serviceWorker?.addEventListener('message', ({ data }) => {
        if (data.type === 'notificationPress') void listener(data.press);
      }),
  },
  backgroundService: null,
};
