import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { FORM_MUTATION, queryClient } from '../services/queryClient';
import {
  deleteRank,
  reorderRanks,
  listRanks,
  saveRank,
  type Rank,
  type RankInput,
} from '../services/ranks';
import type { Option } from '../utils/options';
import type { Mutation, QueryDefinition } from './queryTypes';

export const ranksQuery: QueryDefinition<Rank[]> = { queryKey: ['ranks'], queryFn: listRanks };

export function useRanks(): UseQueryResult<Rank[]> {
  return useQuery(ranksQuery);
}

/** Each value is a rank's name, as in `Member.rank`. */
export function useRankOptions(): Option[] {
  const { data: ranks = [] } = useRanks();
  return ranks.map(({ name }) => ({ value: name, label: name }));
}

export function useSaveRank(): Mutation<RankInput, Rank> {
  return useMutation({ mutationFn: saveRank, meta: FORM_MUTATION });
}

export function useReorderRanks(): Mutation<string[], Rank[]> {
  return useMutation({
    mutationFn: reorderRanks,
    onSuccess: ranks => queryClient.setQueryData(ranksQuery.queryKey, ranks),
  });
}

export function useDeleteRank(): Mutation<string, void> {
  return useMutation({ mutationFn: deleteRank });
}
