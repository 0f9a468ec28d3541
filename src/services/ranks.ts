import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type Rank = Schemas['Rank'];

export async function listRanks(): Promise<Rank[]> {
  return (await callApi('get', '/ranks')).items;
}
