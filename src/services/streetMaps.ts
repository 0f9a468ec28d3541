import { callApi, sendAuthenticatedRequest } from './apiClient';
import type { Schemas } from './apiTypes';
import { TRANSFER_TIMEOUT_MS } from './media/downloads';

export type StreetMap = Schemas['StreetMap'];

/** Null until an administrator uploads a road file. */
export async function getStreetMap(): Promise<StreetMap | null> {
  return (await callApi('get', '/street-maps')).items[0] ?? null;
}

export function uploadRoadFile(body: FormData): Promise<StreetMap> {
  return sendAuthenticatedRequest({
    method: 'post',
    url: '/street-maps',
    headers: { 'Content-Type': 'multipart/form-data' },
    data: body,
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

export function deleteStreetMap(id: string): Promise<void> {
  return callApi('delete', '/street-maps/{id}', { path: { id } });
}
