import type { MemberContext } from '../../context.ts';
import type { Page, PageQuery } from '../../db/pagination.ts';
import { requireFound } from '../../http/errors.ts';
import {
  selectAlertPage,
  selectUnreadAlerts,
  updateAlertRow,
  updateAlertsAsAcknowledged,
  updateAlertsAsRead,
} from './queries.ts';
import { selectShiftReminders } from './reminderQueries.ts';
import { renderAlertRow } from './rendering.ts';
import { MAX_UNREAD_ALERTS, type Alert, type ShiftReminder, type UnreadAlerts } from './schemas.ts';

export async function listAlerts(
  { db, actor }: MemberContext,
  query: PageQuery,
): Promise<Page<Alert>> {
  const page = await selectAlertPage(db, actor.id, query);
  return { ...page, items: page.items.map(row => renderAlertRow(row, actor.language)) };
}

export async function listUnreadAlerts({ db, actor }: MemberContext): Promise<UnreadAlerts> {
  const rows = await selectUnreadAlerts(db, actor.id, MAX_UNREAD_ALERTS);
  return {
    count: rows[0]?.totalCount ?? 0,
    items: rows.map(row => renderAlertRow(row, actor.language)),
  };
}

export async function updateAlert(
  { db, actor }: MemberContext,
  id: string,
  changes: { read: boolean },
): Promise<Alert> {
  const row = await updateAlertRow(db, { id, memberId: actor.id }, changes);
  return renderAlertRow(requireFound(row, 'alert', id), actor.language);
}

/** Without `alertIds`, marks every alert of the member. */
export function markAlertsRead({ db, actor }: MemberContext, alertIds?: string[]): Promise<void> {
  return updateAlertsAsRead(db, actor.id, alertIds);
}

export function acknowledgeAlerts(
  { db, actor, now }: MemberContext,
  alertIds: string[],
): Promise<void> {
  return updateAlertsAsAcknowledged(db, { ids: alertIds, memberId: actor.id }, now);
}

/** The member's next assignments. Each device schedules its own reminders from them. */
export function listShiftReminders({ db, actor, now }: MemberContext): Promise<ShiftReminder[]> {
  return selectShiftReminders(db, actor.id, now);
}
