import { i18n } from '../../i18n';
import { getPlatform } from '../../platform';
import type { ScheduledNotification } from '../../platform/notifications';
import { hasNotificationPermission, useNotificationStore } from '../../store/notificationStore';
import { getMembership } from '../../store/sessionStore';
import { formatTimeRange, formatWeekday } from '../../utils/dateFormat';
import { capitalizeFirstLetter, joinDetails } from '../../utils/text';
import { listShiftReminders, type ShiftReminder } from '../alerts';
import { reportUnexpectedError } from '../crashReporting';
import { getChannel } from './channels';

const HOUR_MS = 3_600_000;

let lastSynchronization = Promise.resolve();

function buildReminder(
  { id, shiftId, stationName, start, end }: ShiftReminder,
  leadHours: number,
): ScheduledNotification {
  const weekday = capitalizeFirstLetter(formatWeekday(start));
  return {
    id: `reminder:${id}`,
    title: i18n.t('alerts.reminderTitle'),
    body: joinDetails(`${weekday}, ${formatTimeRange(start, end)}`, stationName),
    channel: getChannel('reminders'),
    data: { path: `/shifts/${shiftId}` },
    timestamp: Date.parse(start) - leadHours * HOUR_MS,
  };
}

async function replaceReminders(): Promise<void> {
  const { reminderLeadHours } = useNotificationStore.getState();
  const isEnabled =
    reminderLeadHours > 0 && hasNotificationPermission() && getMembership() !== undefined;
  const reminders = isEnabled ? await listShiftReminders() : [];
  await getPlatform().notifications.replaceScheduled(
    reminders.map(reminder => buildReminder(reminder, reminderLeadHours)),
  );
}

/** Runs one at a time, so that an older list never overwrites a newer one. */
export function synchronizeReminders(): void {
  lastSynchronization = lastSynchronization.then(replaceReminders).catch(reportUnexpectedError);
}
