import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Page } from '../services/apiTypes';
import { queryClient } from '../services/queryClient';

interface InitialDataOptions<Item> {
  initialData(): Item | undefined;
  initialDataUpdatedAt(): number | undefined;
  refetchOnMount: 'always';
}

function findNewestRow<Item extends { id: string }>(
  pagedListKey: QueryKey,
  id: string,
): { row: Item; updatedAt: number } | undefined {
  const lists = queryClient.getQueriesData<InfiniteData<Page<Item>>>({ queryKey: pagedListKey });
  const copies = lists.flatMap(([queryKey, data]) => {
    const row = data?.pages.flatMap(page => page.items).find(item => item.id === id);
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    return row ? { row, updatedAt } : [];
  });
  return copies.sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

/** Query options that open a record with its row in a cached paged list, until its own response. */
export function startWithListedRow<Item extends { id: string }>(
  pagedListKey: QueryKey,
  id: string,
): InitialDataOptions<Item> {
  return {
    initialData: () => findNewestRow<Item>(pagedListKey, id)?.row,
    initialDataUpdatedAt: () => findNewestRow<Item>(pagedListKey, id)?.updatedAt,
    refetchOnMount: 'always',
  };
}
