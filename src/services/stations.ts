import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type Station = Schemas['Station'];

export async function listStations(): Promise<Station[]> {
  return (await callApi('get', '/stations')).items;
}
