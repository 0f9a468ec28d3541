import { callApi } from './apiClient';
import type { Page, Schemas } from './apiTypes';

export type Alert = Schemas['Alert'];
export type AlertCategory = Schemas['AlertCategory'];
export type UnreadAlerts = Schemas['UnreadAlerts'];
export type ShiftReminder = Schemas['ShiftReminder'];

export function listAlerts(cursor: string | undefined): Promise<Page<Alert>> {
  return callApi('get', '/alerts', { query: { cursor } });
}

export function listUnreadAlerts(): Promise<UnreadAlerts> {
  return callApi('get', '/alerts/unread');
}

/** Without `alertIds`, marks every alert. */
export function markAlertsRead(alertIds: string[] | undefined): Promise<void> {
  return callApi('post', '/alerts/read', { body: { alertIds } });
}

export function acknowledgeAlerts(alertIds: string[]): Promise<void> {
  return callApi('post', '/alerts/acknowledge', { body: { alertIds } });
}

export async function listShiftReminders(): Promise<ShiftReminder[]> {
  return (await callApi('get', '/alerts/reminders')).items;
}
