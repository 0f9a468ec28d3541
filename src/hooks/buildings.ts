import { useMutation } from '@tanstack/react-query';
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
import { filterBuildings } from '../utils/buildingFilter';
import { listCachedRows } from './listedRow';
import type { Mutation, QueryDefinition } from './queryTypes';
import { useListedRecord, type RecordQuery } from './useListedRecord';
import { useStoredList, type StoredListQuery } from './useStoredList';

const STORED_PAGE_SIZE = 1000;

/** Every building of a small department; the first ones and the most urgent of a large one. */
export const storedBuildingsQuery: QueryDefinition<Building[]> = {
  queryKey: ['buildings', 'stored'],
  queryFn: async () => {
    const { items, nextCursor } = await listBuildings({ limit: STORED_PAGE_SIZE });
    if (nextCursor === null) return items;
    const due = await listBuildings({ due: 'true', limit: STORED_PAGE_SIZE });
    return [...new Map([...due.items, ...items].map(building => [building.id, building])).values()];
  },
  meta: { topics: ['deficiencies'] },
};

export function useBuildings(query: BuildingQuery): StoredListQuery<Building> {
  return useStoredList(
    {
      queryKey: ['buildings', 'list', query],
      fetchPage: cursor => listBuildings({ ...query, cursor }),
      meta: storedBuildingsQuery.meta,
    },
    storedBuildingsQuery,
    buildings => filterBuildings(buildings, query),
  );
}

export function useBuilding(id: string): RecordQuery<Building> {
  return useListedRecord(id, getBuilding, storedBuildingsQuery, () =>
    listCachedRows(['buildings', 'list']),
  );
}

export function useCreateBuilding(): Mutation<NewBuilding, Building> {
  return useMutation({ mutationFn: createBuilding, meta: FORM_MUTATION });
}

export function useUpdateBuilding(): Mutation<BuildingUpdate, Building> {
  return useMutation({ mutationFn: updateBuilding, meta: FORM_MUTATION });
}
