import { useState } from 'react';
import { queryClient } from '../services/queryClient';

/** The props of a RefreshControl that refetches everything on screen. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh(): void } {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void queryClient.refetchQueries({ type: 'active' }).finally(() => setRefreshing(false));
    },
  };
}
