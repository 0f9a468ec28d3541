import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { getPlatform } from '../../../platform';
import { requestNotificationPermission } from '../../../services/notifications/permission';
import { showErrorToast } from '../../../services/toast';
import { useNotificationStatusStore } from '../../../store/notificationStore';

/** Asks for the notification permission, or points to the setting that denies it. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const permission = useNotificationStatusStore(state => state.permission);
  const { openSettings } = getPlatform().notifications;

  if (permission === 'undetermined') {
    return (
      <Notice
        tone="info"
        icon="bell-ring-outline"
        message={t('alerts.permission.request')}
        action={{
          label: t('alerts.enable'),
          onPress: () => requestNotificationPermission().catch(showErrorToast),
        }}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      message={t('alerts.permission.denied')}
      detail={t(openSettings ? 'alerts.permission.deviceHint' : 'alerts.permission.browserHint')}
      action={
        openSettings
          ? { label: t('alerts.permission.openSettings'), onPress: openSettings }
          : undefined
      }
    />
  );
}
