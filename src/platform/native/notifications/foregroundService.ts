import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { AppState } from 'react-native';
import type { BackgroundService } from '../../notifications';
import { prepareNotification } from './tray';

export function createForegroundService(): BackgroundService {
  let finishTask: (() => void) | undefined;

  // React Native keeps timers running in the background while this task is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishTask = resolve;
      }),
  );

  return {
    start: async notification => {
      // Android refuses to start a foreground service from the background.
      if (AppState.currentState !== 'active') return;
      const prepared = await prepareNotification(notification);
      await notifee.displayNotification({
        ...prepared,
        android: {
          ...prepared.android,
          asForegroundService: true,
          autoCancel: false,
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MANIFEST],
        },
      });
    },
    stop: async () => {
      await notifee.stopForegroundService();
      finishTask?.();
    },
  };
}
