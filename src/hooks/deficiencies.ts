import { useMutation, useQuery } from '@tanstack/react-query';
import { isTemporaryError } from '../services/apiError';
import {
  listDeficiencies,
  updateDeficiency,
  type Deficiency,
  type DeficiencyUpdate,
} from '../services/deficiencies';
import type { TargetReference, TargetType } from '../services/inspections';
import { fetchAllPages } from '../services/pagination';
import { FORM_MUTATION } from '../services/queryClient';
import { joinDetails, matchesSearch } from '../utils/text';
import type { Mutation, QueryDefinition } from './queryTypes';
import { useIsOnline } from './useIsOnline';
import type { RecordQuery } from './useListedRecord';
import { useStoredList, type StoredListQuery } from './useStoredList';
import { usePendingWrites } from './writeQueue';

const MAX_STORED_DEFICIENCY_COUNT = 1000;

/** The open deficiencies that are kept on the device, by deadline. */
export function createStoredDeficienciesQuery(
  targetType: TargetType,
): QueryDefinition<Deficiency[]> {
  const query = { targetType, status: 'open', limit: MAX_STORED_DEFICIENCY_COUNT } as const;
  return {
    queryKey: ['deficiencies', 'stored', targetType],
    queryFn: async () => (await listDeficiencies(query)).items,
  };
}

/** The newer of the target's own response and the device's copy, with the queued corrections. */
export function useTargetDeficiencies({
  targetType,
  targetId,
}: TargetReference): RecordQuery<Deficiency[]> {
  const isOnline = useIsOnline();
  const pendingWrites = usePendingWrites('put', '/inspections/{id}');
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: ['deficiencies', targetId],
    queryFn: () => fetchAllPages(page => listDeficiencies({ ...page, targetType, targetId })),
  });
  const needsStoredCopy = !isOnline || isTemporaryError(error);
  const stored = useQuery({
    ...createStoredDeficienciesQuery(targetType),
    enabled: needsStoredCopy,
  });
  const deficiencies =
    (needsStoredCopy || !data) && stored.dataUpdatedAt > dataUpdatedAt
      ? stored.data?.filter(deficiency => deficiency.targetId === targetId)
      : data;

  function applyPendingCorrection(deficiency: Deficiency): Deficiency {
    const write = pendingWrites.find(({ body }) =>
      body.resolvedDeficiencyIds?.includes(deficiency.id),
    );
    return write ? { ...deficiency, status: 'resolved', resolvedOn: write.body.date } : deficiency;
  }

  return { data: deficiencies?.map(applyPendingCorrection), error, refetch };
}

export function useOpenDeficiencies(target: TargetReference): Deficiency[] {
  const { data: deficiencies = [] } = useTargetDeficiencies(target);
  return deficiencies.filter(({ status }) => status === 'open');
}

export function useBuildingDeficiencies(search: string): StoredListQuery<Deficiency> {
  const query = { targetType: 'building', search } as const;
  return useStoredList(
    {
      queryKey: ['deficiencies', 'list', query],
      fetchPage: cursor => listDeficiencies({ ...query, cursor }),
      meta: { topics: ['buildings'] },
    },
    createStoredDeficienciesQuery('building'),
    deficiencies =>
      deficiencies.filter(({ targetName, item, description }) =>
        matchesSearch(joinDetails(targetName, item, description), search),
      ),
  );
}

export function useUpdateDeficiency(): Mutation<DeficiencyUpdate, Deficiency> {
  return useMutation({ mutationFn: updateDeficiency, meta: FORM_MUTATION });
}
