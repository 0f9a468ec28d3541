import {
  useMutation,
  useQuery,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '../services/apiTypes';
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
import { FORM_MUTATION, queryClient } from '../services/queryClient';
import type { Mutation, QueryDefinition } from './queryTypes';
import { usePagedQuery, type PagedQuery, type PagedQueryDefinition } from './usePagedQuery';

const SETS_PER_PAGE = 30;

export function createPpeSetsQuery(query: PpeSetQuery): PagedQueryDefinition<PpeSet> {
  return {
    queryKey: ['ppe', 'sets', query],
    fetchPage: cursor => listPpeSets({ ...query, cursor, limit: SETS_PER_PAGE }),
    meta: { topics: ['members'] },
  };
}

export function createPpeSetQuery(memberId: string): QueryDefinition<PpeSet> {
  return {
    queryKey: ['ppe', 'set', memberId],
    queryFn: () => getPpeSet(memberId),
    meta: { topics: ['members'] },
  };
}

function listCachedRows<Row>(listName: 'sets' | 'items'): Row[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Row>>>({ queryKey: ['ppe', listName] })
    .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? []);
}

/** A record opens with its copy from a list, which is all that the device may have offline. */
function findCachedItem(id: string): PpeItem | undefined {
  const openedSets = queryClient
    .getQueriesData<PpeSet>({ queryKey: ['ppe', 'set'] })
    .flatMap(([, set]) => set ?? []);
  const issuedItems = [...openedSets, ...listCachedRows<PpeSet>('sets')].flatMap(set => set.items);
  return [...issuedItems, ...listCachedRows<PpeItem>('items')].find(item => item.id === id);
}

export function usePpeSets(query: PpeSetQuery): PagedQuery<PpeSet> {
  return usePagedQuery(createPpeSetsQuery(query));
}

export function usePpeSet(memberId: string): UseQueryResult<PpeSet> {
  return useQuery({
    ...createPpeSetQuery(memberId),
    initialData: () => listCachedRows<PpeSet>('sets').find(set => set.id === memberId),
    initialDataUpdatedAt: 0,
  });
}

export function usePpeItems(query: PpeQuery): PagedQuery<PpeItem> {
  return usePagedQuery({
    queryKey: ['ppe', 'items', query],
    fetchPage: cursor => listPpeItems({ ...query, cursor }),
    meta: { topics: ['members'] },
  });
}

export function usePpeItem(id: string): UseQueryResult<PpeItem> {
  return useQuery({
    queryKey: ['ppe', 'item', id],
    queryFn: () => getPpeItem(id),
    initialData: () => findCachedItem(id),
    initialDataUpdatedAt: 0,
  });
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
