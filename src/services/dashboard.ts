import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type Dashboard = Schemas['Dashboard'];
export type WidgetName = Schemas['WidgetName'];
export type WidgetData = Required<Dashboard['data']>;
export type SetupProgress = Schemas['SetupProgress'];

export function getDashboard(stationId: string | undefined): Promise<Dashboard> {
  return callApi('get', '/dashboard', { query: { stationId } });
}

export async function saveWidgets(widgets: WidgetName[]): Promise<void> {
  await callApi('put', '/dashboard/config', { body: { widgets } });
}
