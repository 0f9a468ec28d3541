import { callApi } from './apiClient';
import type { Page, QueryParameters, Schemas } from './apiTypes';

export type Building = Schemas['Building'];
export type Contact = Schemas['Contact'];
export type NewBuilding = Schemas['NewBuilding'];
export type BuildingUpdate = Schemas['BuildingChanges'] & { id: string };
export type BuildingQuery = QueryParameters<'get', '/buildings'>;

export function listBuildings(query: BuildingQuery): Promise<Page<Building>> {
  return callApi('get', '/buildings', { query });
}

export function getBuilding(id: string): Promise<Building> {
  return callApi('get', '/buildings/{id}', { path: { id } });
}

export function createBuilding(body: NewBuilding): Promise<Building> {
  return callApi('post', '/buildings', { body });
}

export function updateBuilding({ id, ...body }: BuildingUpdate): Promise<Building> {
  return callApi('patch', '/buildings/{id}', { path: { id }, body });
}
