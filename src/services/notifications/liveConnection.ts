import { focusManager } from '@tanstack/react-query';
import { useConnectionStore } from '../../store/connectionStore';
import { getOrCreatePushToken } from '../../store/pushStore';
import { callApi } from '../apiClient';
import type { Schemas } from '../apiTypes';
import { reportUnexpectedError } from '../crashReporting';
import { getApiUrl } from '../httpClient';
import { queryClient } from '../queryClient';
import { reloadAccount } from '../session';
import {
  discardChangedTopics,
  flushChangedTopics,
  recordChangedTopic,
  subscribeToMutations,
} from './liveUpdates';
import { openReconnectingSocket } from './reconnectingSocket';
import { synchronizeReminders } from './reminders';
import { receiveMissedAlerts, receivePush, removeSettledAlerts } from './tray';

/** Keeps the refetch after the first connection from competing with the first screen. */
const STARTUP_REFETCH_DELAY_MS = 1000;

async function createLiveUrl(): Promise<string> {
  const pushToken = getOrCreatePushToken();
  const { token } = await callApi('post', '/live/token', { body: { pushToken } });
  return `${getApiUrl().replace(/^http/, 'ws')}/live?token=${token}`;
}

async function handleLiveEvent(event: Schemas['LiveEvent']): Promise<void> {
  if (event.type === 'push') await receivePush(event);
  if (event.type === 'revoked') await reloadAccount();
  if (event.type !== 'changed') return;

  recordChangedTopic(event.topic);
  if (event.topic !== 'alerts') return;
  // A change to the member's own shifts comes with an alert.
  if (!focusManager.isFocused()) synchronizeReminders();
  await removeSettledAlerts();
}

/** Covers the changes that were announced while no connection was open. */
function refetchMissedChanges(): void {
  void queryClient.invalidateQueries();
}

/** Keeps queries and notifications current until the returned function is called. */
export function openLiveConnection(): () => void {
  let startupRefetchTimer: ReturnType<typeof setTimeout> | undefined;
  const socket = openReconnectingSocket({
    createUrl: createLiveUrl,
    onOpen: () => {
      if (startupRefetchTimer) refetchMissedChanges();
      else startupRefetchTimer = setTimeout(refetchMissedChanges, STARTUP_REFETCH_DELAY_MS);
      receiveMissedAlerts().catch(reportUnexpectedError);
      synchronizeReminders();
    },
    onMessage: data => void handleLiveEvent(JSON.parse(data)).catch(reportUnexpectedError),
  });

  const unsubscribeFromMutations = subscribeToMutations();
  const unsubscribeFromFocus = focusManager.subscribe(isFocused => {
    if (!isFocused) return;
    flushChangedTopics();
    socket.reconnectIfIdle();
  });
  const unsubscribeFromConnection = useConnectionStore.subscribe((current, previous) => {
    if (current.hasNetwork && !previous.hasNetwork) socket.reconnect();
    else if (current.isServerReachable && !previous.isServerReachable) socket.reconnectIfIdle();
  });

  return () => {
    clearTimeout(startupRefetchTimer);
    unsubscribeFromMutations();
    unsubscribeFromFocus();
    unsubscribeFromConnection();
    discardChangedTopics();
    socket.close();
  };
}
