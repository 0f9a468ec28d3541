import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Page } from '../services/apiTypes';
import { queryClient } from '../services/queryClient';

export interface CachedRow<Item> {
  row: Item;
  updatedAt: number;
}

interface InitialDataOptions<Item> {
  initialData(): Item | undefined;
  initialDataUpdatedAt(): number | undefined;
  refetchOnMount: 'always';
}

/** The rows of every paged list in memory whose key starts with `listKey`. */
export function listCachedRows<Item>(listKey: QueryKey): CachedRow<Item>[] {
  const lists = queryClient.getQueriesData<InfiniteData<Page<Item>>>({ queryKey: listKey });
  return lists.flatMap(([queryKey, data]) => {
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    return data?.pages.flatMap(page => page.items.map(row => ({ row, updatedAt }))) ?? [];
  });
}

/** Query options that open a record with its newest row in a list, until its own response. */
export function startWithListedRow<Item extends { id: string }>(
  id: string,
  listRows: () => CachedRow<Item>[],
): InitialDataOptions<Item> {
  const findNewestRow = (): CachedRow<Item> | undefined =>
    listRows()
      .filter(({ row }) => row.id === id)
      .sort((first, second) => second.updatedAt - first.updatedAt)[0];
  return {
    initialData: () => findNewestRow()?.row,
    initialDataUpdatedAt: () => findNewestRow()?.updatedAt,
    refetchOnMount: 'always',
  };
}
