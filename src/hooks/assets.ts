import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isTemporaryError } from '../services/apiError';
import {
  createAsset,
  getAsset,
  listAssetEvents,
  listAssets,
  listStationAssets,
  updateAsset,
  type Asset,
  type AssetEvent,
  type AssetQuery,
  type AssetUpdate,
  type NewAsset,
} from '../services/assets';
import { FORM_MUTATION } from '../services/queryClient';
import { filterAssets } from '../utils/assetFilter';
import type { Mutation, QueryDefinition } from './queryTypes';
import { useMembership } from './useMembership';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function createStationAssetsQuery(stationIds: string[]): QueryDefinition<Asset[]> {
  return {
    queryKey: ['assets', 'stations', stationIds],
    queryFn: () => listStationAssets(stationIds),
  };
}

/** Reads the device's copy of the assets of the member's stations, which the prefetch refreshes. */
function useStoredAssets<Data>(
  enabled: boolean,
  select: (assets: Asset[]) => Data,
): UseQueryResult<Data> {
  const { stationIds } = useMembership().member;
  return useQuery({
    ...createStationAssetsQuery(stationIds),
    staleTime: 'static',
    enabled,
    select,
  });
}

/** Searches the device's copy while the server is unreachable. */
export function useAssets(query: AssetQuery): PagedQuery<Asset> | UseQueryResult<Asset[]> {
  const serverQuery = usePagedQuery({
    queryKey: ['assets', 'list', query],
    fetchPage: cursor => listAssets({ ...query, cursor }),
    meta: { topics: ['inspections', 'deficiencies'] },
  });
  const isUnavailable = serverQuery.data === undefined && isTemporaryError(serverQuery.error);
  const storedQuery = useStoredAssets(isUnavailable, assets => filterAssets(assets, query));
  return isUnavailable && storedQuery.data ? storedQuery : serverQuery;
}

export function useAsset(id: string): UseQueryResult<Asset> {
  return useQuery({
    queryKey: ['assets', id],
    queryFn: () => getAsset(id),
    meta: { topics: ['inspections', 'deficiencies'] },
  });
}

/** Like `useAsset`, but an asset that was never opened comes from the device's copy. */
export function useAssetWithFallback(
  id: string,
): Pick<UseQueryResult<Asset>, 'data' | 'error' | 'refetch'> {
  const { data, error, refetch, isSuccess, dataUpdatedAt } = useAsset(id);
  const stored = useStoredAssets(!isSuccess, assets => assets.find(asset => asset.id === id));
  const usesStoredCopy = !isSuccess && stored.data && stored.dataUpdatedAt > dataUpdatedAt;
  return { data: usesStoredCopy ? stored.data : data, error, refetch };
}

export function useAssetEvents(assetId: string): UseQueryResult<AssetEvent[]> {
  return useQuery({
    queryKey: ['assets', assetId, 'events'],
    queryFn: () => listAssetEvents(assetId),
  });
}

export function useCreateAsset(): Mutation<NewAsset, Asset> {
  return useMutation({ mutationFn: createAsset, meta: FORM_MUTATION });
}

export function useUpdateAsset(): Mutation<AssetUpdate, Asset> {
  return useMutation({ mutationFn: updateAsset, meta: FORM_MUTATION });
}
