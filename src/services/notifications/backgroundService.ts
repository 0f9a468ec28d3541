import { i18n } from '../../i18n';
import { getPlatform } from '../../platform';
import { hasNotificationPermission, useNotificationStore } from '../../store/notificationStore';
import { getMembership } from '../../store/sessionStore';
import { getChannel } from './channels';

/** Runs the service while a member is signed in, has enabled it, and allows notifications. */
export async function synchronizeBackgroundService(): Promise<void> {
  const { backgroundService } = getPlatform();
  const { isBackgroundServiceEnabled } = useNotificationStore.getState();
  const membership = getMembership();
  if (!membership || !isBackgroundServiceEnabled || !hasNotificationPermission()) {
    await backgroundService?.stop();
    return;
  }
  await backgroundService?.start({
    id: 'backgroundService',
    title: i18n.t('alerts.backgroundService.runningTitle'),
    body: membership.department.name,
    channel: getChannel('backgroundService'),
    data: { path: '/' },
  });
}
