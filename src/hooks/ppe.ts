import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Member } from '../services/members';
import { fetchForStations } from '../services/pagination';
import {
  createPpeItem,
  deletePpeCleaning,
  getPpeItem,
  getPpeSet,
  getPpeSummary,
  listPpeEvents,
  listPpeItems,
  listPpeSets,
  listRetirementYears,
  recordPpeEvents,
  updatePpeItem,
  type NewPpeItem,
  type PpeEvent,
  type PpeEventBatch,
  type PpeItem,
  type PpeItemUpdate,
  type PpeQuery,
  type PpeSet,
  type PpeSetQuery,
  type PpeSummary,
  type RetirementYear,
} from '../services/ppe';
import { FORM_MUTATION } from '../services/queryClient';
import { applyPendingToPpeItem } from '../utils/pendingInspections';
import { OFFICER_ROLES } from '../utils/permissions';
import { filterPpeItems, filterPpeSets } from '../utils/ppeFilter';
import { usePendingInspections } from './inspections';
import { listCachedRows, type CachedRow } from './listedRow';
import type { Mutation, QueryDefinition } from './queryTypes';
import { useListedRecord, type RecordQuery } from './useListedRecord';
import { useMembership } from './useMembership';
import { useStoredList, type StoredListQuery } from './useStoredList';

const SETS_PER_PAGE = 30;
/** An administrator of a large department may belong to dozens of stations. */
const MAX_STORED_STATION_COUNT = 5;
const PPE_META = { topics: ['members'] };

/** The sets that are kept on the device: an officer's stations', or else the member's own. */
export function createStoredPpeSetsQuery({
  id,
  role,
  stationIds,
}: Member): QueryDefinition<PpeSet[]> {
  return {
    queryKey: ['ppe', 'storedSets', role, stationIds],
    queryFn: async () =>
      OFFICER_ROLES.includes(role)
        ? fetchForStations(stationIds.slice(0, MAX_STORED_STATION_COUNT), listPpeSets)
        : [await getPpeSet(id)],
    meta: PPE_META,
  };
}

/** The items of the member's stations, which the server limits to those that they may read. */
export function createStoredPpeItemsQuery({
  role,
  stationIds,
}: Member): QueryDefinition<PpeItem[]> {
  return {
    queryKey: ['ppe', 'storedItems', role, stationIds],
    queryFn: () => fetchForStations(stationIds.slice(0, MAX_STORED_STATION_COUNT), listPpeItems),
    meta: PPE_META,
  };
}

export function usePpeSets(query: PpeSetQuery): StoredListQuery<PpeSet> {
  return useStoredList(
    {
      queryKey: ['ppe', 'sets', query],
      fetchPage: cursor => listPpeSets({ ...query, cursor, limit: SETS_PER_PAGE }),
      meta: PPE_META,
    },
    createStoredPpeSetsQuery(useMembership().member),
    sets => filterPpeSets(sets, query),
  );
}

export function usePpeSet(memberId: string): RecordQuery<PpeSet> {
  const storedQuery = createStoredPpeSetsQuery(useMembership().member);
  return useListedRecord(memberId, getPpeSet, storedQuery, () => listCachedRows(['ppe', 'sets']));
}

export function usePpeItems(query: PpeQuery): StoredListQuery<PpeItem> {
  return useStoredList(
    {
      queryKey: ['ppe', 'items', query],
      fetchPage: cursor => listPpeItems({ ...query, cursor }),
      meta: PPE_META,
    },
    createStoredPpeItemsQuery(useMembership().member),
    items => filterPpeItems(items, query),
  );
}

function listCachedItems(): CachedRow<PpeItem>[] {
  const setItems = listCachedRows<PpeSet>(['ppe', 'sets']).flatMap(({ row: set, updatedAt }) =>
    set.items.map(row => ({ row, updatedAt })),
  );
  return [...setItems, ...listCachedRows<PpeItem>(['ppe', 'items'])];
}

export function usePpeItem(id: string): RecordQuery<PpeItem> {
  const storedQuery = createStoredPpeItemsQuery(useMembership().member);
  const pendingInspections = usePendingInspections();
  const { data, ...query } = useListedRecord(id, getPpeItem, storedQuery, listCachedItems);
  return { ...query, data: data && applyPendingToPpeItem(data, pendingInspections) };
}

export function usePpeEvents(itemId: string): UseQueryResult<PpeEvent[]> {
  return useQuery({ queryKey: ['ppe', 'events', itemId], queryFn: () => listPpeEvents(itemId) });
}

export function usePpeSummary(stationId: string | undefined): UseQueryResult<PpeSummary> {
  return useQuery({
    queryKey: ['ppe', 'summary', { stationId }],
    queryFn: () => getPpeSummary(stationId),
  });
}

export function useRetirementYears(
  stationId: string | undefined,
): UseQueryResult<RetirementYear[]> {
  return useQuery({
    queryKey: ['ppe', 'retirements', { stationId }],
    queryFn: () => listRetirementYears(stationId),
  });
}

export function useCreatePpeItem(): Mutation<NewPpeItem, PpeItem> {
  return useMutation({ mutationFn: createPpeItem, meta: FORM_MUTATION });
}

export function useUpdatePpeItem(): Mutation<PpeItemUpdate> {
  return useMutation({ mutationFn: updatePpeItem, meta: FORM_MUTATION });
}

export function useRecordPpeEvents(): Mutation<PpeEventBatch> {
  return useMutation({ mutationFn: recordPpeEvents, meta: FORM_MUTATION });
}

export function useDeletePpeCleaning(): Mutation<string> {
  return useMutation({ mutationFn: deletePpeCleaning });
}
