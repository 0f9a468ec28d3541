import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listRanks, type Rank } from '../services/ranks';
import type { Option } from '../utils/options';
import type { QueryDefinition } from './queryTypes';

export const ranksQuery: QueryDefinition<Rank[]> = { queryKey: ['ranks'], queryFn: listRanks };

export function useRanks(): UseQueryResult<Rank[]> {
  return useQuery(ranksQuery);
}

/** Each value is a rank's name, as in `Member.rank`. */
export function useRankOptions(): Option[] {
  const { data: ranks = [] } = useRanks();
  return ranks.map(({ name }) => ({ value: name, label: name }));
}
