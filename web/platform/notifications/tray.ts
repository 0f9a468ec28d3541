import type { DeviceNotification } from '../../../src/platform/notifications';
import workerUrl from './notificationWorker.js?url';

/** No page is in this scope, so the worker never competes with the one that caches the app. */
const WORKER_SCOPE = new URL('notifications/', new URL(workerUrl, window.location.href)).href;

/** Mobile browsers show notifications, and all browsers their buttons, only from a service worker. */
async function getActiveRegistration(): Promise<ServiceWorkerRegistration> {
  const registration = await navigator.serviceWorker.register(workerUrl, { scope: WORKER_SCOPE });
  const pendingWorker = registration.installing ?? registration.waiting;
  if (registration.active || !pendingWorker) return registration;
  return new Promise(resolve =>
    pendingWorker.addEventListener('statechange', () => {
      if (registration.active) resolve(registration);
    }),
  );
}

async function listDisplayed(): Promise<Notification[]> {
  const registration = await navigator.serviceWorker?.getRegistration(WORKER_SCOPE);
  return registration?.scope === WORKER_SCOPE ? registration.getNotifications() : [];
}

export async function displayNotification(notification: DeviceNotification): Promise<void> {
  const { id, title, body, data, channel, actions = [] } = notification;
  const options = {
    tag: id,
    body,
    data,
    icon: '/icon-192.png',
    requireInteraction: channel.importance === 'high',
    actions: actions.map(action => ({ action: action.id, title: action.label })),
  };
  await (await getActiveRegistration()).showNotification(title, options);
}

export async function listDisplayedIds(): Promise<string[]> {
  return (await listDisplayed()).map(({ tag }) => tag);
}

export async function cancelDisplayed(ids: string[]): Promise<void> {
  for (const notification of await listDisplayed()) {
    if (ids.includes(notification.tag)) notification.close();
  }
}
