import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type Rank = Schemas['Rank'];

export async function listRanks(): Promise<Rank[]> {
  return (await callApi('get', '/ranks')).items;
}

export interface RankInput {
  id?: string;
  name: string;
}

/** Creates the rank, or renames it when it has an `id`. */
export function saveRank({ id, ...body }: RankInput): Promise<Rank> {
  return id
    ? callApi('patch', '/ranks/{id}', { path: { id }, body })
    : callApi('post', '/ranks', { body });
}

/** `rankIds` runs from the lowest rank to the highest. */
export async function reorderRanks(rankIds: string[]): Promise<Rank[]> {
  return (await callApi('put', '/ranks/order', { body: { rankIds } })).items;
}

export function deleteRank(id: string): Promise<void> {
  return callApi('delete', '/ranks/{id}', { path: { id } });
}
