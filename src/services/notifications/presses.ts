import { i18n } from '../../i18n';
import { getPlatform } from '../../platform';
import type { DeviceNotification, NotificationPress } from '../../platform/notifications';
import { useNotificationStatusStore } from '../../store/notificationStore';
import { useSessionStore } from '../../store/sessionStore';
import { callApi } from '../apiClient';
import { getErrorMessage } from '../errorMessage';
import { getChannel } from './channels';

type NotificationText = Pick<DeviceNotification, 'title' | 'body'>;

export function getOfferActions(): DeviceNotification['actions'] {
  return [
    { id: 'accept', label: i18n.t('alerts.offer.accept') },
    { id: 'decline', label: i18n.t('alerts.offer.decline') },
  ];
}

/** A press can launch the app, and then arrives before the stored session is read. */
function waitForRestoredSession(): Promise<void> {
  if (useSessionStore.getState().isRestored) return Promise.resolve();
  return new Promise(resolve => {
    const unsubscribe = useSessionStore.subscribe(({ isRestored }) => {
      if (!isRestored) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Returns the outcome to tell the member, who may have no screen open. A decline needs none. */
async function answerOffer(id: string, actionId: string): Promise<NotificationText | undefined> {
  try {
    if (actionId === 'decline') {
      await callApi('post', '/replacements/{id}/decline', { path: { id } });
      return undefined;
    }
    await callApi('post', '/replacements/{id}/accept', { path: { id } });
    return {
      title: i18n.t('alerts.offer.acceptedTitle'),
      body: i18n.t('alerts.offer.acceptedBody'),
    };
  } catch (error) {
    return { title: getErrorMessage(error), body: i18n.t('alerts.offer.failedBody') };
  }
}

export async function handleNotificationPress({
  data,
  actionId,
}: NotificationPress): Promise<void> {
  await waitForRestoredSession();
  if (!actionId || !data.refId) {
    useNotificationStatusStore.setState({ pendingPath: data.path });
    return;
  }
  const outcome = await answerOffer(data.refId, actionId);
  if (!outcome) return;
  await getPlatform().notifications.displayNotification({
    ...outcome,
    id: `answer:${data.refId}`,
    channel: getChannel('replacements'),
    data: { path: data.path },
  });
}
