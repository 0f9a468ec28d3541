import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Page } from '../services/apiTypes';
import { queryClient } from '../services/queryClient';

/** Query options that open a record with its row in a cached paged list, until its own response. */
export function startWithListedRow<Item extends { id: string }>(
  pagedListKey: QueryKey,
  id: string,
): { initialData(): Item | undefined; initialDataUpdatedAt: number } {
  return {
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: pagedListKey })
        .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? [])
        .find(item => item.id === id),
    initialDataUpdatedAt: 0,
  };
}
