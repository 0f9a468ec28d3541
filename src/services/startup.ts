import { i18n } from '../i18n';
import { getPlatform } from '../platform';
import { useDictationStore } from '../store/dictationStore';
import { useNotificationStore } from '../store/notificationStore';
import { usePreferencesStore } from '../store/preferencesStore';
import { usePushStore } from '../store/pushStore';
import { useSessionStore } from '../store/sessionStore';
import { startCrashReporting } from './crashReporting';
import { startNotifications } from './notifications/startup';
import { startOfflineSupport } from './offline/startup';

/** Restores the stored state, then runs `prefetch`. The app renders nothing until this resolves. */
export async function startServices(prefetch: () => Promise<void>): Promise<void> {
  usePreferencesStore.subscribe(({ language }, previous) => {
    if (language !== previous.language) void i18n.changeLanguage(language);
  });
  startCrashReporting();
  startNotifications();
  await Promise.all([
    usePreferencesStore.persist.rehydrate(),
    useDictationStore.persist.rehydrate(),
    useNotificationStore.persist.rehydrate(),
    usePushStore.persist.rehydrate(),
    useSessionStore.persist.rehydrate(),
  ]);
  await i18n.changeLanguage(usePreferencesStore.getState().language);
  await Promise.all([startOfflineSupport(), prefetch().catch(getPlatform().reportError)]);
  useSessionStore.setState({ isRestored: true });
}
