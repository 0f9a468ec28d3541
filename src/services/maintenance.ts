import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';
import { fetchAllPages } from './pagination';

export type MaintenanceSchedule = Schemas['MaintenanceSchedule'];
export type ScheduleInput = Schemas['MaintenanceScheduleInput'] & { assetId: string; id?: string };
export type MaintenanceRecord = Schemas['MaintenanceRecord'];
export type NewMaintenanceRecord = Schemas['NewMaintenanceRecord'] & { assetId: string };
export type DueMaintenance = Schemas['DueMaintenance'];

export function saveSchedule({
  assetId,
  id,
  ...body
}: ScheduleInput): Promise<MaintenanceSchedule> {
  return id
    ? callApi('patch', '/maintenance-schedules/{id}', { path: { id }, body })
    : callApi('post', '/assets/{id}/maintenance-schedules', { path: { id: assetId }, body });
}

export function deleteSchedule(id: string): Promise<void> {
  return callApi('delete', '/maintenance-schedules/{id}', { path: { id } });
}

export function listMaintenanceRecords(assetId: string): Promise<MaintenanceRecord[]> {
  return fetchAllPages(query =>
    callApi('get', '/assets/{id}/maintenance-records', { path: { id: assetId }, query }),
  );
}

export function createMaintenanceRecord({
  assetId,
  ...body
}: NewMaintenanceRecord): Promise<MaintenanceRecord> {
  return callApi('post', '/assets/{id}/maintenance-records', { path: { id: assetId }, body });
}

export function deleteMaintenanceRecord(id: string): Promise<void> {
  return callApi('delete', '/maintenance-records/{id}', { path: { id } });
}
