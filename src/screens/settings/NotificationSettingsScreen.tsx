import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Section } from '../../components/common/Section';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Text } from '../../components/common/Text';
import { ALERT_CATEGORIES, ALERT_CATEGORY_ICONS } from '../../constants/alerts';
import { Screen } from '../../layout/Screen';
import { getPlatform } from '../../platform';
import { displayTestNotification } from '../../services/notifications/permission';
import { showErrorToast } from '../../services/toast';
import { useNotificationStatusStore, useNotificationStore } from '../../store/notificationStore';
import { toggleValue } from '../../utils/options';
import { PermissionNotice } from '../alerts/components/PermissionNotice';
import { SelectRow } from './components/SelectRow';

const REMINDER_LEAD_HOURS = [0, 1, 2, 12, 24];

export default function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const permission = useNotificationStatusStore(state => state.permission);
  const { mutedCategories, reminderLeadHours, isBackgroundServiceEnabled } = useNotificationStore();
  const reminderOptions = REMINDER_LEAD_HOURS.map(count => ({
    value: String(count),
    label: count > 0 ? t('settings.notifications.reminderLead', { count }) : t('common.none'),
  }));

  return (
    <Screen title={t('settings.notifications.title')} width="narrow" canRefresh={false}>
      <PermissionNotice />
      {permission === 'unavailable' && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          message={t('settings.notifications.unavailableHint')}
        />
      )}
      <CardList>
        {getPlatform().backgroundService && (
          <SwitchRow
            icon="access-point"
            label={t('alerts.channels.backgroundService')}
            description={t('alerts.backgroundService.description')}
            value={isBackgroundServiceEnabled === true}
            onChange={isEnabled =>
              useNotificationStore.setState({ isBackgroundServiceEnabled: isEnabled })
            }
          />
        )}
        <SelectRow
          icon="alarm"
          title={t('alerts.channels.reminders')}
          options={reminderOptions}
          value={String(reminderLeadHours)}
          onSelect={hours => useNotificationStore.setState({ reminderLeadHours: Number(hours) })}
        />
      </CardList>
      <Section title={t('settings.notifications.categoriesTitle')}>
        <CardList>
          {ALERT_CATEGORIES.map(category => (
            <SwitchRow
              key={category}
              icon={ALERT_CATEGORY_ICONS[category]}
              label={t(`alerts.channels.${category}`)}
              description={t(`settings.notifications.categories.${category}`)}
              value={!mutedCategories.includes(category)}
              onChange={() =>
                useNotificationStore.setState({
                  mutedCategories: toggleValue(mutedCategories, category),
                })
              }
            />
          ))}
        </CardList>
        <Text variant="secondary">{t('settings.notifications.emailHint')}</Text>
      </Section>
      <Button
        variant="outlined"
        icon="bell-ring-outline"
        label={t('settings.notifications.sendTest')}
        disabled={permission !== 'granted'}
        onPress={() => displayTestNotification().catch(showErrorToast)}
      />
    </Screen>
  );
}
