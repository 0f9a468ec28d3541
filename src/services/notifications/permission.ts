import { i18n } from '../../i18n';
import { getPlatform } from '../../platform';
import { useNotificationStatusStore } from '../../store/notificationStore';
import { getChannel } from './channels';

export async function refreshNotificationPermission(): Promise<void> {
  const permission = await getPlatform().notifications.getPermission();
  useNotificationStatusStore.setState({ permission });
}

export async function requestNotificationPermission(): Promise<void> {
  const permission = await getPlatform().notifications.requestPermission();
  useNotificationStatusStore.setState({ permission });
}

export function displayTestNotification(): Promise<void> {
  return getPlatform().notifications.displayNotification({
    id: `test:${Date.now()}`,
    title: i18n.t('alerts.test.title'),
    body: i18n.t('alerts.test.body'),
    channel: getChannel('offers'),
    data: { path: '/settings/notifications' },
  });
}
