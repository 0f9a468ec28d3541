import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { PALETTES } from '../../../constants/colors';
import type { DeviceNotification, ScheduledNotification } from '../../notifications';

const ANDROID_IMPORTANCES = {
  low: AndroidImportance.LOW,
  default: AndroidImportance.DEFAULT,
  high: AndroidImportance.HIGH,
};
const IOS_ACTIONS_CATEGORY_ID = 'actions';

/** Registers the Android channel and iOS category each time, so that they follow the language. */
export async function prepareNotification({
  id,
  title,
  body,
  data,
  channel,
  actions,
}: DeviceNotification): Promise<Notification> {
  const importance = ANDROID_IMPORTANCES[channel.importance];
  await notifee.createChannel({ id: channel.id, name: channel.name, importance, sound: 'default' });
  const buttons = actions?.map(action => ({ id: action.id, title: action.label }));
  if (buttons) {
    // React Native starts with the app's scene, which a background launch may not connect.
    const iosActions = buttons.map(button => ({ ...button, foreground: true }));
    await notifee.setNotificationCategories([{ id: IOS_ACTIONS_CATEGORY_ID, actions: iosActions }]);
  }
  return {
    id,
    title,
    body,
    data,
    android: {
      channelId: channel.id,
      importance,
      smallIcon: 'ic_bell',
      color: PALETTES.light.primary,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default' },
      actions: buttons?.map(button => ({ title: button.title, pressAction: { id: button.id } })),
    },
    ios: {
      sound: 'default',
      threadId: channel.id,
      ...(buttons && { categoryId: IOS_ACTIONS_CATEGORY_ID }),
    },
  };
}

export async function displayNotification(notification: DeviceNotification): Promise<void> {
  await notifee.displayNotification(await prepareNotification(notification));
}

export async function listDisplayedIds(): Promise<string[]> {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed.flatMap(({ notification }) => notification.id ?? []);
}

export function cancelDisplayed(ids: string[]): Promise<void> {
  return notifee.cancelDisplayedNotifications(ids);
}

export async function replaceScheduled(notifications: ScheduledNotification[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  for (const { timestamp, ...notification } of notifications) {
    const prepared = await prepareNotification(notification);
    if (timestamp <= Date.now()) continue;
    await notifee.createTriggerNotification(prepared, {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An inexact alarm fires in Doze and needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}
