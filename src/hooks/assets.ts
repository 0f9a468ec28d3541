import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createAsset,
  getAsset,
  listAssetEvents,
  listAssets,
  updateAsset,
  type Asset,
  type AssetEvent,
  type AssetQuery,
  type AssetUpdate,
  type NewAsset,
} from '../services/assets';
import type { Member } from '../services/members';
import { fetchForStations } from '../services/pagination';
import { FORM_MUTATION } from '../services/queryClient';
import { filterAssets } from '../utils/assetFilter';
import { applyPendingToAsset } from '../utils/pendingInspections';
import { usePendingInspections } from './inspections';
import { listCachedRows } from './listedRow';
import type { Mutation, QueryDefinition } from './queryTypes';
import { useListedRecord, type RecordQuery } from './useListedRecord';
import { useMembership } from './useMembership';
import { useStoredList, type StoredListQuery } from './useStoredList';

const ASSET_META = { topics: ['inspections', 'deficiencies'] };

/** The assets that are kept on the device. */
export function createStoredAssetsQuery({ stationIds }: Member): QueryDefinition<Asset[]> {
  return {
    queryKey: ['assets', 'stored', stationIds],
    queryFn: () => fetchForStations(stationIds, listAssets),
    meta: ASSET_META,
  };
}

export function useAssets(query: AssetQuery): StoredListQuery<Asset> {
  return useStoredList(
    {
      queryKey: ['assets', 'list', query],
      fetchPage: cursor => listAssets({ ...query, cursor }),
      meta: ASSET_META,
    },
    createStoredAssetsQuery(useMembership().member),
    assets => filterAssets(assets, query),
  );
}

export function useAsset(id: string): RecordQuery<Asset> {
  const storedQuery = createStoredAssetsQuery(useMembership().member);
  const pendingInspections = usePendingInspections();
  const { data, ...query } = useListedRecord(id, getAsset, storedQuery, () =>
    listCachedRows(['assets', 'list']),
  );
  return { ...query, data: data && applyPendingToAsset(data, pendingInspections) };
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
