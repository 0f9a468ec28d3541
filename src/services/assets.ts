import { callApi } from './apiClient';
import type { Page, QueryParameters, Schemas } from './apiTypes';
import { fetchAllPages } from './pagination';

export type Asset = Schemas['Asset'];
export type NewAsset = Schemas['NewAsset'];
export type AssetUpdate = Schemas['AssetChanges'] & { id: string };
export type AssetEvent = Schemas['AssetEvent'];
export type AssetQuery = QueryParameters<'get', '/assets'>;

export function listAssets(query: AssetQuery): Promise<Page<Asset>> {
  return callApi('get', '/assets', { query });
}

export function getAsset(id: string): Promise<Asset> {
  return callApi('get', '/assets/{id}', { path: { id } });
}

export function createAsset(body: NewAsset): Promise<Asset> {
  return callApi('post', '/assets', { body });
}

export function updateAsset({ id, ...body }: AssetUpdate): Promise<Asset> {
  return callApi('patch', '/assets/{id}', { path: { id }, body });
}

export function listAssetEvents(id: string): Promise<AssetEvent[]> {
  return fetchAllPages(query => callApi('get', '/assets/{id}/events', { path: { id }, query }));
}
