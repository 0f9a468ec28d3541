import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  listDeficiencies,
  updateDeficiency,
  type Deficiency,
  type DeficiencyQuery,
  type DeficiencyUpdate,
} from '../services/deficiencies';
import type { TargetReference } from '../services/inspections';
import { fetchAllPages } from '../services/pagination';
import { FORM_MUTATION } from '../services/queryClient';
import type { Mutation, QueryDefinition } from './queryTypes';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function createTargetDeficienciesQuery({
  targetType,
  targetId,
}: TargetReference): QueryDefinition<Deficiency[]> {
  return {
    queryKey: ['deficiencies', targetId],
    queryFn: () => fetchAllPages(page => listDeficiencies({ ...page, targetType, targetId })),
  };
}

export function useTargetDeficiencies(target: TargetReference): UseQueryResult<Deficiency[]> {
  return useQuery(createTargetDeficienciesQuery(target));
}

export function useDeficiencies(query: DeficiencyQuery): PagedQuery<Deficiency> {
  return usePagedQuery({
    queryKey: ['deficiencies', 'list', query],
    fetchPage: cursor => listDeficiencies({ ...query, cursor }),
  });
}

export function useUpdateDeficiency(): Mutation<DeficiencyUpdate, Deficiency> {
  return useMutation({ mutationFn: updateDeficiency, meta: FORM_MUTATION });
}
