import { i18n } from '../i18n';
import { useDictationStore } from '../store/dictationStore';
import { useNotificationStore } from '../store/notificationStore';
import { usePreferencesStore } from '../store/preferencesStore';
import { usePushStore } from '../store/pushStore';
import { useSessionStore } from '../store/sessionStore';
import { startCrashReporting } from './crashReporting';
import { startNotifications } from './notifications/startup';
import { startOfflineSupport } from './offline/startup';

/** Restores the stored state. The app renders nothing until this resolves. */
export async function startServices(): Promise<void> {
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
  await startOfflineSupport();
  useSessionStore.setState({ isRestored: true });
}
