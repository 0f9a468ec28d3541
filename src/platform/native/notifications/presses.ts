import notifee, { EventType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationData, NotificationPress } from '../../notifications';

export function setPressListener(listener: (press: NotificationPress) => Promise<void>): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    const data = detail.notification?.data as NotificationData;
    if (type === EventType.PRESS) await listener({ data });
    if (type === EventType.ACTION_PRESS) await listener({ data, actionId: detail.pressAction?.id });
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // On iOS the press that launched the app arrives as a foreground event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(detail => detail && handleEvent({ type: EventType.PRESS, detail }));
  }
}
