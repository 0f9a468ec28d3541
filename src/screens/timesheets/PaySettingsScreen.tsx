import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { Section } from '../../components/common/Section';
import { usePaySettings } from '../../hooks/timesheets';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { joinDetails } from '../../utils/text';
import { ActivityTypesSection } from '../activities/components/ActivityTypesSection';
import { PaySettingsSheet } from './components/PaySettingsSheet';

export default function PaySettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const settingsQuery = usePaySettings();
  const [isEditing, setIsEditing] = useState(false);
  const title = t('administration.pay.title');

  return (
    <QueryScreen title={title} query={settingsQuery}>
      {settings => (
        <Screen title={title} width="narrow">
          <Section title={t('timesheets.settings.title')}>
            <CardList>
              <DetailRow
                icon="calendar-sync-outline"
                label={t('timesheets.settings.frequency')}
                value={t(`timesheets.frequencies.${settings.frequency}`)}
                onPress={() => setIsEditing(true)}
              />
              <DetailRow
                icon="tag-text-outline"
                label={t('timesheets.settings.payCodes')}
                value={joinDetails(
                  settings.stationPayCode,
                  settings.onCallPayCode,
                  settings.trainingPayCode,
                )}
                onPress={() => setIsEditing(true)}
              />
            </CardList>
          </Section>
          <ActivityTypesSection />
          {isEditing && (
            <PaySettingsSheet settings={settings} onClose={() => setIsEditing(false)} />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
