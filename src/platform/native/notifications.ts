import type { NotificationServices } from '../notifications';

export const notificationServices: NotificationServices = { WebSocket };
