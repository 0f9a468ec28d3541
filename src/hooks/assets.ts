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
import { useListedRecord, type RecordQuery } from './useListedRecord';
import { useMembership } from './useMembership';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const ASSET_META = { topics: ['inspections', 'deficiencies'] };

/** The assets that are kept on the device. */
export function createStationAssetsQuery(stationIds: string[]): QueryDefinition<Asset[]> {
  return {
    queryKey: ['assets', 'stations', stationIds],
    queryFn: () => listStationAssets(stationIds),
    meta: ASSET_META,
  };
}

/** Searches the device's copy while the server is unreachable. */
export function useAssets(query: AssetQuery): PagedQuery<Asset> | UseQueryResult<Asset[]> {
  const { stationIds } = useMembership().member;
  const serverQuery = usePagedQuery({
    queryKey: ['assets', 'list', query],
    fetchPage: cursor => listAssets({ ...query, cursor }),
    meta: ASSET_META,
  });
  const isUnavailable = serverQuery.data === undefined && isTemporaryError(serverQuery.error);
  const storedQuery = useQuery({
    ...createStationAssetsQuery(stationIds),
    enabled: isUnavailable,
    select: assets => filterAssets(assets, query),
  });
  return isUnavailable && storedQuery.data ? storedQuery : serverQuery;
}

export function useAsset(id: string): RecordQuery<Asset> {
  const { stationIds } = useMembership().member;
  return useListedRecord(id, getAsset, createStationAssetsQuery(stationIds));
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
