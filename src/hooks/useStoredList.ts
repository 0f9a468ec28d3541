import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isTemporaryError } from '../services/apiError';
import type { QueryDefinition } from './queryTypes';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery, type PagedQuery, type PagedQueryDefinition } from './usePagedQuery';

export type StoredListQuery<Item> = PagedQuery<Item> | UseQueryResult<Item[]>;

export function isStoredCopy<Item>(query: StoredListQuery<Item>): boolean {
  return !('fetchNextPage' in query);
}

/** A server list or, while the server is unreachable, the matching items of the device's copy. */
export function useStoredList<Item>(
  serverQuery: PagedQueryDefinition<Item>,
  storedQuery: QueryDefinition<Item[]>,
  filterItems: (items: Item[]) => Item[],
): StoredListQuery<Item> {
  const isOnline = useIsOnline();
  const server = usePagedQuery(serverQuery);
  const isComplete = server.data !== undefined && !server.isPlaceholderData && !server.hasNextPage;
  const needsStoredCopy = !isComplete && (!isOnline || isTemporaryError(server.error));
  const stored = useQuery({
    ...storedQuery,
    enabled: needsStoredCopy,
    select: needsStoredCopy ? filterItems : undefined,
  });
  // The copy is partial, so having no match in it does not mean that the list is empty.
  return needsStoredCopy && stored.data?.length ? stored : server;
}
