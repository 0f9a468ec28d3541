import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createBuilding,
  getBuilding,
  listBuildings,
  updateBuilding,
  type Building,
  type BuildingQuery,
  type BuildingUpdate,
  type NewBuilding,
} from '../services/buildings';
import { FORM_MUTATION } from '../services/queryClient';
import { joinDetails, matchesSearch } from '../utils/text';
import type { Mutation, QueryDefinition } from './queryTypes';
import { useIsOnline } from './useIsOnline';
import { useListedRecord, type RecordQuery } from './useListedRecord';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const OFFLINE_PAGE_SIZE = 1000;

/** Every building of a small department; the first ones and the most urgent of a large one. */
export const offlineBuildingsQuery: QueryDefinition<Building[]> = {
  queryKey: ['buildings', 'offline'],
  queryFn: async () => {
    const { items, nextCursor } = await listBuildings({ limit: OFFLINE_PAGE_SIZE });
    if (nextCursor === null) return items;
    const due = await listBuildings({ due: 'true', limit: OFFLINE_PAGE_SIZE });
    return [...new Map([...due.items, ...items].map(building => [building.id, building])).values()];
  },
  meta: { topics: ['deficiencies'] },
};

function matchesQuery(building: Building, query: BuildingQuery): boolean {
  const { search = '', stationId = building.stationId, riskLevel = building.riskLevel } = query;
  const { address, municipality, name, ownerName } = building;
  return (
    query.archived !== 'true' &&
    (query.due !== 'true' || building.dueStatus !== 'current') &&
    stationId === building.stationId &&
    riskLevel === building.riskLevel &&
    matchesSearch(joinDetails(address, municipality, name, ownerName), search)
  );
}

/** Searches on the server or, offline, among the buildings kept on the device. */
export function useBuildings(
  query: BuildingQuery,
): PagedQuery<Building> | UseQueryResult<Building[]> {
  const isOnline = useIsOnline();
  const serverResult = usePagedQuery({
    queryKey: ['buildings', 'list', query],
    fetchPage: cursor => listBuildings({ ...query, cursor }),
    meta: offlineBuildingsQuery.meta,
  });
  const offlineResult = useQuery({
    ...offlineBuildingsQuery,
    enabled: !isOnline,
    select: buildings => buildings.filter(building => matchesQuery(building, query)),
  });
  return !isOnline && offlineResult.data ? offlineResult : serverResult;
}

export function useBuilding(id: string): RecordQuery<Building> {
  return useListedRecord(id, getBuilding, offlineBuildingsQuery);
}

export function useCreateBuilding(): Mutation<NewBuilding, Building> {
  return useMutation({ mutationFn: createBuilding, meta: FORM_MUTATION });
}

export function useUpdateBuilding(): Mutation<BuildingUpdate, Building> {
  return useMutation({ mutationFn: updateBuilding, meta: FORM_MUTATION });
}
