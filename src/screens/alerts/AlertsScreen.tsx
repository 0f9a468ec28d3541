import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useAlerts, useMarkAllAlertsRead, useUnreadAlerts } from '../../hooks/alerts';
import { useToday } from '../../hooks/useDepartmentTime';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import type { Alert } from '../../services/alerts';
import { addDays, toCalendarDate } from '../../utils/calendarDate';
import { formatDate } from '../../utils/dateFormat';
import { AlertRow } from './components/AlertRow';

export default function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const alerts = useAlerts();
  const count = useUnreadAlerts().data?.count ?? 0;
  const markAllRead = useMarkAllAlertsRead();

  function getDayTitle({ createdAt }: Alert): string {
    const date = toCalendarDate(createdAt);
    if (date === today) return t('alerts.today');
    return date === addDays(today, -1) ? t('alerts.yesterday') : formatDate(date);
  }

  return (
    <Screen
      title={t('alerts.title')}
      subtitle={count > 0 ? t('alerts.unreadCount', { count }) : undefined}
      width="narrow"
      containsList
      headerActions={
        <>
          {count > 0 && (
            <IconButton
              icon="check-all"
              label={t('alerts.markAllRead')}
              disabled={markAllRead.isPending}
              onPress={markAllRead.mutate}
            />
          )}
          <IconButton
            icon="cog-outline"
            label={t('alerts.notificationSettings')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </>
      }
    >
      <QueryList
        query={alerts}
        getGroupTitle={getDayTitle}
        renderRow={alert => <AlertRow alert={alert} />}
        emptyState={
          <EmptyState
            icon="bell-check-outline"
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
