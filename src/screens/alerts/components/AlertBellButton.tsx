import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { useUnreadAlerts } from '../../../hooks/alerts';
import { useAppNavigation } from '../../../navigation/hooks';

export function AlertBellButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadAlerts().data?.count;
  return (
    <IconButton
      icon="bell-outline"
      label={t('alerts.title')}
      count={unreadCount}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
