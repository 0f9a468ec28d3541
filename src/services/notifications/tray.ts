import { i18n } from '../../i18n';
import { getPlatform } from '../../platform';
import {
  hasNotificationPermission,
  useNotificationStatusStore,
  useNotificationStore,
} from '../../store/notificationStore';
import { recordReceivedAlert } from '../../store/pushStore';
import { acknowledgeAlerts, listUnreadAlerts, type Alert } from '../alerts';
import type { Schemas } from '../apiTypes';
import { showToast } from '../toast';
import { getChannel } from './channels';
import { getOfferActions } from './presses';

type ReceivedAlert = Pick<
  Alert,
  'id' | 'kind' | 'category' | 'refId' | 'path' | 'title' | 'message'
>;
type PushEvent = Extract<Schemas['LiveEvent'], { type: 'push' }>;
type PushData = Pick<Alert, 'kind' | 'category' | 'refId' | 'path'> & { alertId: string };

const ALERT_ID_PREFIX = 'alert:';
const MAX_MISSED_ALERTS = 3;

/** Records the alert as received. False for a repeat and for a muted category. */
function admitAlert({ id, category }: ReceivedAlert): boolean {
  return (
    recordReceivedAlert(id) && !useNotificationStore.getState().mutedCategories.includes(category)
  );
}

function displayAlert(alert: ReceivedAlert): Promise<void> {
  return getPlatform().notifications.displayNotification({
    id: ALERT_ID_PREFIX + alert.id,
    title: alert.title,
    body: alert.message,
    channel: getChannel(alert.category),
    data: { path: alert.path, refId: alert.refId },
    actions: alert.kind === 'replacement_offered' ? getOfferActions() : undefined,
  });
}

function showOfferToast({ path }: ReceivedAlert): void {
  showToast({
    message: i18n.t('alerts.newOffer'),
    tone: 'info',
    action: {
      label: i18n.t('alerts.open'),
      onPress: () => useNotificationStatusStore.setState({ pendingPath: path }),
    },
  });
}

export async function receivePush({ title, body, data }: PushEvent): Promise<void> {
  const { alertId, ...fields } = data as PushData;
  const alert = { ...fields, id: alertId, title, message: body };
  if (admitAlert(alert)) {
    if (hasNotificationPermission()) await displayAlert(alert);
    else if (alert.category === 'offers') showOfferToast(alert);
  }
  await acknowledgeAlerts([alertId]);
}

/** Removes the notifications of alerts that are read or resolved. */
export async function removeSettledAlerts(): Promise<void> {
  const { notifications } = getPlatform();
  // Listed before the request, so that an alert which arrives meanwhile is not taken for settled.
  const displayedIds = (await notifications.listDisplayedIds()).filter(id =>
    id.startsWith(ALERT_ID_PREFIX),
  );
  if (displayedIds.length === 0) return;
  const unreadIds = (await listUnreadAlerts()).items.map(({ id }) => ALERT_ID_PREFIX + id);
  await notifications.cancelDisplayed(displayedIds.filter(id => !unreadIds.includes(id)));
}

/** Displays every pending offer, and the newest other alerts that no device has received. */
export async function receiveMissedAlerts(): Promise<void> {
  await removeSettledAlerts();
  const { items } = await listUnreadAlerts();
  const unacknowledged = items.filter(alert => alert.acknowledgedAt === null);
  const offers = items.filter(alert => alert.category === 'offers');
  for (const alert of [...unacknowledged.slice(0, MAX_MISSED_ALERTS), ...offers]) {
    if (admitAlert(alert) && hasNotificationPermission()) await displayAlert(alert);
  }
  if (unacknowledged.length > 0) await acknowledgeAlerts(unacknowledged.map(({ id }) => id));
}
