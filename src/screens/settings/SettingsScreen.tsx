import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { Logo } from '../../components/common/Logo';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { TwoColumns } from '../../components/common/TwoColumns';
import { OwnProfileRow } from '../../components/OwnProfileRow';
import { useSignOut } from '../../hooks/useSignOut';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { useQueueStore } from '../../store/queueStore';
import { getServerUrl } from '../../store/sessionStore';
import { CurrentDepartmentRow } from '../departments/components/CurrentDepartmentRow';
import { DataExportRow } from '../privacy/components/DataExportRow';
import { DeviceSessionsSection } from './components/DeviceSessionsSection';
import { PreferencesSection } from './components/PreferencesSection';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signOut = useSignOut();
  const unsentCount = useQueueStore(state => state.entries.length);

  return (
    <Screen title={t('settings.title')}>
      <TwoColumns
        first={<PreferencesSection />}
        second={
          <>
            <Section title={t('settings.account')}>
              <CardList>
                <OwnProfileRow />
                <CurrentDepartmentRow />
                <ListRow
                  leading={
                    <IconTile
                      icon="cloud-sync-outline"
                      tone={unsentCount > 0 ? 'warning' : 'neutral'}
                    />
                  }
                  title={t('sync.title')}
                  subtitle={
                    unsentCount > 0
                      ? t('settings.unsentCount', { count: unsentCount })
                      : t('settings.allSent')
                  }
                  onPress={() => navigation.navigate('Sync')}
                />
                <DataExportRow scope="own" />
              </CardList>
            </Section>
            <DeviceSessionsSection />
            <Button
              variant="destructive"
              icon="logout"
              label={t('settings.signOut')}
              onPress={signOut}
            />
          </>
        }
      />
      <View style={styles.about}>
        <Logo size={32} />
        <Text variant="caption">{t('settings.version', { version })}</Text>
        <Text variant="caption">{getServerUrl()}</Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: 4, paddingTop: 8 },
});
