import { focusManager } from '@tanstack/react-query';
import { i18n } from '../../i18n';
import { getPlatform } from '../../platform';
import { useNotificationStatusStore, useNotificationStore } from '../../store/notificationStore';
import { getMembership, useSessionStore } from '../../store/sessionStore';
import { reportUnexpectedError } from '../crashReporting';
import { synchronizeBackgroundService } from './backgroundService';
import { openLiveConnection } from './liveConnection';
import { refreshNotificationPermission } from './permission';
import { handleNotificationPress } from './presses';
import { synchronizeReminders } from './reminders';

let activeSubscription: { memberId: string; unsubscribe(): void } | undefined;

function applySettings(): void {
  synchronizeReminders();
  synchronizeBackgroundService().catch(reportUnexpectedError);
}

/** The member may have changed the permission in the system's settings. */
function handleFocusChange(isFocused: boolean): void {
  if (!isFocused) return;
  refreshNotificationPermission().then(synchronizeBackgroundService).catch(reportUnexpectedError);
}

async function clearTray(): Promise<void> {
  const { notifications } = getPlatform();
  await notifications.cancelDisplayed(await notifications.listDisplayedIds());
}

function subscribeToNotifications(): () => void {
  const unsubscribeFromPreferences = useNotificationStore.subscribe(applySettings);
  const unsubscribeFromPermission = useNotificationStatusStore.subscribe((current, previous) => {
    if (current.permission !== previous.permission) applySettings();
  });
  const unsubscribeFromFocus = focusManager.subscribe(handleFocusChange);
  i18n.on('languageChanged', applySettings);
  handleFocusChange(true);
  const closeLiveConnection = openLiveConnection();

  return () => {
    unsubscribeFromPreferences();
    unsubscribeFromPermission();
    unsubscribeFromFocus();
    i18n.off('languageChanged', applySettings);
    closeLiveConnection();
    applySettings();
    clearTray().catch(reportUnexpectedError);
  };
}

function handleSessionChange(): void {
  const memberId = useSessionStore.getState().isRestored ? getMembership()?.member.id : undefined;
  if (memberId === activeSubscription?.memberId) return;
  activeSubscription?.unsubscribe();
  activeSubscription = memberId ? { memberId, unsubscribe: subscribeToNotifications() } : undefined;
}

/** Runs outside React, because Android's background service outlives the screens. */
export function startNotifications(): void {
  getPlatform().notifications.setPressListener(handleNotificationPress);
  useSessionStore.subscribe(handleSessionChange);
}
