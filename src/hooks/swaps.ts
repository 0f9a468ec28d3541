import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getSwap,
  getSwapOptions,
  listPendingSwaps,
  proposeSwap,
  runSwapAction,
  type NewSwap,
  type Swap,
  type SwapAction,
  type SwapOptions,
} from '../services/swaps';
import { refetchAfterConflict } from './conflicts';
import { ELIGIBILITY_META } from './eligibility';
import type { Mutation, QueryDefinition } from './queryTypes';
import { useStationFilter } from './useStationFilter';

/** A change to either shift can make a swap expire. */
const SWAP_META = { topics: ['shifts'] };

export function buildPendingSwapsQuery(stationId: string | undefined): QueryDefinition<Swap[]> {
  return {
    queryKey: ['swaps', 'list', { stationId }],
    queryFn: () => listPendingSwaps(stationId),
    meta: SWAP_META,
  };
}

export function usePendingSwaps(): UseQueryResult<Swap[]> {
  return useQuery(buildPendingSwapsQuery(useStationFilter().stationId));
}

export function buildSwapQuery(id: string): QueryDefinition<Swap> {
  return { queryKey: ['swaps', id], queryFn: () => getSwap(id), meta: SWAP_META };
}

export function useSwap(id: string): UseQueryResult<Swap> {
  return useQuery(buildSwapQuery(id));
}

export function useSwapOptions(assignmentId: string): UseQueryResult<SwapOptions> {
  return useQuery({
    queryKey: ['shifts', 'swapOptions', assignmentId],
    queryFn: () => getSwapOptions(assignmentId),
    meta: { ...ELIGIBILITY_META, isTransient: true },
  });
}

export function useProposeSwap(): Mutation<NewSwap, Swap> {
  return useMutation({ mutationFn: proposeSwap });
}

export function useSwapAction(id: string): Mutation<SwapAction, Swap> {
  return useMutation({
    mutationFn: action => runSwapAction(id, action),
    onError: error => refetchAfterConflict(error, 'swaps'),
  });
}
