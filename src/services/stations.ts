import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type Station = Schemas['Station'];

export async function listStations(): Promise<Station[]> {
  return (await callApi('get', '/stations')).items;
}

export type StationInput = Schemas['NewStation'] & { id?: string; archived: boolean };

/** Creates the station, or updates it when it has an `id`. */
export function saveStation({ id, ...body }: StationInput): Promise<Station> {
  return id
    ? callApi('patch', '/stations/{id}', { path: { id }, body })
    : callApi('post', '/stations', { body });
}
