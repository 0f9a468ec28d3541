import type { CalendarDate } from '../utils/calendarDate';
import { callApi } from './apiClient';
import type { QueryParameters, Schemas } from './apiTypes';

export type PaySettings = Schemas['PaySettings'];
export type PayPeriod = Schemas['PayPeriod'];
export type Timesheet = Schemas['Timesheet'];
export type TimesheetEntry = Schemas['TimesheetEntry'];
export type TimesheetSummary = Schemas['TimesheetSummary'];
export type TimesheetTotals = Schemas['TimesheetTotals'];
export type TimesheetOverview = Schemas['TimesheetOverview'];
export type OverviewQuery = QueryParameters<'get', '/timesheets'>;

export function getPaySettings(): Promise<PaySettings> {
  return callApi('get', '/pay-settings');
}

export function updatePaySettings(body: PaySettings): Promise<PaySettings> {
  return callApi('patch', '/pay-settings', { body });
}

export function getTimesheet(memberId: string, date: CalendarDate): Promise<Timesheet> {
  return callApi('get', '/members/{id}/timesheet', { path: { id: memberId }, query: { date } });
}

export function confirmOwnTimesheet({ period, checksum }: Timesheet): Promise<Timesheet> {
  return callApi('post', '/me/timesheet/confirm', { body: { date: period.from, checksum } });
}

export function getTimesheetOverview(query: OverviewQuery): Promise<TimesheetOverview> {
  return callApi('get', '/timesheets', { query });
}

export function lockPayPeriod({ from }: PayPeriod): Promise<PayPeriod> {
  return callApi('post', '/timesheets/lock', { body: { date: from } });
}

export function reopenPayPeriod({ from }: PayPeriod): Promise<PayPeriod> {
  return callApi('post', '/timesheets/reopen', { body: { date: from } });
}
