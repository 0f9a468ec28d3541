import { Platform } from 'react-native';
import type { NotificationServices } from '../notifications';
import { createForegroundService } from './notifications/foregroundService';
import { getPermission, openSettings, requestPermission } from './notifications/permission';
import { setPressListener } from './notifications/presses';
import {
  cancelDisplayed,
  displayNotification,
  listDisplayedIds,
  replaceScheduled,
} from './notifications/tray';

export const notificationServices: NotificationServices = {
  openSocket: url => new WebSocket(url),
  notifications: {
    getPermission,
    requestPermission,
    openSettings,
    displayNotification,
    listDisplayedIds,
    cancelDisplayed,
    replaceScheduled,
    setPressListener,
  },
  backgroundService: Platform.OS === 'android' ? createForegroundService() : null,
};
