import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { queryClient } from '../services/queryClient';

const queryCache = queryClient.getQueryCache();

function subscribeToQueries(onChange: () => void): () => void {
  return queryCache.subscribe(notifyManager.batchCalls(onChange));
}

function getOldestUpdateTime(): number | undefined {
  const updateTimes = queryCache
    .findAll({ type: 'active' })
    .filter(({ state, meta }) => state.data !== undefined && !meta?.isTransient)
    .map(({ state }) => state.dataUpdatedAt);
  return updateTimes.length > 0 ? Math.min(...updateTimes) : undefined;
}

/** When the oldest data in use was fetched, in epoch milliseconds. */
export function useDataUpdatedAt(): number | undefined {
  return useSyncExternalStore(subscribeToQueries, getOldestUpdateTime);
}
