import type { NotificationServices } from '../../src/platform/notifications';

export const notificationServices: NotificationServices = { WebSocket };
