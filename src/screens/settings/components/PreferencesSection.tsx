import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { LANGUAGE_OPTIONS } from '../../../constants/languages';
import { useDictationStatus } from '../../../hooks/useDictation';
import { useMembership } from '../../../hooks/useMembership';
import type { Language } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/hooks';
import { useDictationStore } from '../../../store/dictationStore';
import { useNotificationStatusStore } from '../../../store/notificationStore';
import { usePreferencesStore, type ThemePreference } from '../../../store/preferencesStore';
import { buildOptions } from '../../../utils/options';
import { SelectRow } from './SelectRow';

const THEMES: ThemePreference[] = ['automatic', 'light', 'dark'];

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const preferences = usePreferencesStore();
  const memberId = useMembership().member.id;
  const permission = useNotificationStatusStore(state => state.permission);
  const isDictationEnabled = useDictationStore(state => state.isEnabled);
  const dictationStatus = useDictationStatus() ?? 'available';

  function changeLanguage(language: Language): void {
    usePreferencesStore.setState({ language, pendingLanguageChange: { memberId, language } });
  }

  return (
    <Section title={t('settings.preferences')}>
      <CardList>
        <SelectRow
          icon="translate"
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={preferences.language}
          onSelect={changeLanguage}
        />
        <SelectRow
          icon="theme-light-dark"
          title={t('settings.theme')}
          options={buildOptions(THEMES, theme => t(`settings.themes.${theme}`))}
          value={preferences.theme}
          onSelect={theme => usePreferencesStore.setState({ theme })}
        />
        <ListRow
          leading={
            <IconTile icon="bell-outline" tone={permission === 'denied' ? 'warning' : 'neutral'} />
          }
          title={t('settings.notifications.title')}
          subtitle={permission && t(`settings.notifications.permissions.${permission}`)}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          leading={<IconTile icon="calendar-export-outline" />}
          title={t('calendarFeed.title')}
          subtitle={t('calendarFeed.description')}
          onPress={() => navigation.navigate('CalendarFeed')}
        />
        <SwitchRow
          icon="microphone-outline"
          label={t('settings.dictation.title')}
          description={t(`settings.dictation.${dictationStatus}`)}
          value={isDictationEnabled}
          onChange={isEnabled => useDictationStore.setState({ isEnabled })}
        />
      </CardList>
    </Section>
  );
}
