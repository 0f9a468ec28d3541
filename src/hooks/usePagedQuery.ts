import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '../services/apiTypes';
import type { QueryDefinition } from './queryTypes';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export interface PagedQueryDefinition<Item> extends Omit<QueryDefinition<unknown>, 'queryFn'> {
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** A list that loads page by page, and keeps its rows on screen while a new filter loads. */
export function usePagedQuery<Item>({
  fetchPage,
  ...definition
}: PagedQueryDefinition<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...definition,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
