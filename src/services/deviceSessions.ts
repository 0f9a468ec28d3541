import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type DeviceSession = Schemas['DeviceSession'];

export async function listDeviceSessions(): Promise<DeviceSession[]> {
  return (await callApi('get', '/sessions')).items;
}

export function revokeDeviceSession(id: string): Promise<void> {
  return callApi('delete', '/sessions/{id}', { path: { id } });
}
