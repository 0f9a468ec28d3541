import type { NotificationServices } from '../../src/platform/notifications';

export type FakeNotificationServices = NotificationServices;

class IdleWebSocket {
  addEventListener(): void {}
  removeEventListener(): void {}
  close(): void {}
}

export function createFakeNotificationServices(): FakeNotificationServices {
  return { WebSocket: IdleWebSocket };
}
