import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { getPlatform } from '../../../platform';
import { useNotificationStatusStore, useNotificationStore } from '../../../store/notificationStore';
import { PermissionNotice } from './PermissionNotice';

/** The next step, if any, for offers to reach this device. */
export function NotificationBanner(): ReactNode {
  const { t } = useTranslation();
  const isGranted = useNotificationStatusStore(state => state.permission === 'granted');
  const isUndecided = useNotificationStore(state => state.isBackgroundServiceEnabled === null);

  if (!isGranted) return <PermissionNotice />;
  if (!isUndecided || !getPlatform().backgroundService) return null;
  return (
    <Card>
      <Text variant="bodyStrong">{t('alerts.backgroundService.proposalTitle')}</Text>
      <Text variant="secondary">{t('alerts.backgroundService.description')}</Text>
      <Row>
        <Button
          variant="text"
          label={t('alerts.backgroundService.dismiss')}
          onPress={() => useNotificationStore.setState({ isBackgroundServiceEnabled: false })}
        />
        <Button
          variant="outlined"
          label={t('alerts.enable')}
          onPress={() => useNotificationStore.setState({ isBackgroundServiceEnabled: true })}
        />
      </Row>
    </Card>
  );
}
