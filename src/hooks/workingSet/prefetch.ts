import type { Page } from '../../services/apiTypes';
import { queryClient } from '../../services/queryClient';
import type { Membership } from '../../store/sessionStore';
import type { CalendarDate } from '../../utils/calendarDate';
import type { QueryDefinition } from '../queryTypes';
import type { PagedQueryDefinition } from '../usePagedQuery';

export interface WorkingSetScope extends Membership {
  today: CalendarDate;
  /** The station filter that the screens open with. Undefined means all stations. */
  stationId: string | undefined;
}

/**
 * The first call may only restore the stored copy, whose revalidation the persister starts in the
 * next macrotask. The second call waits for that revalidation.
 */
async function fetchRevalidated<Data>(fetchData: () => Promise<Data>): Promise<Data> {
  await fetchData();
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  return fetchData();
}

/** Stores the query on the device, and returns its data for the queries that depend on it. */
export function prefetchQuery<Data>(definition: QueryDefinition<Data>): Promise<Data> {
  return fetchRevalidated(() => queryClient.fetchQuery(definition));
}

/** Like `prefetchQuery`, for the first page of a `usePagedQuery` list. */
export async function prefetchPagedQuery<Item>({
  fetchPage,
  ...definition
}: PagedQueryDefinition<Item>): Promise<Item[]> {
  const { pages } = await fetchRevalidated(() =>
    queryClient.fetchInfiniteQuery({
      ...definition,
      queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
      initialPageParam: null as string | null,
      getNextPageParam: (page: Page<Item>) => page.nextCursor,
    }),
  );
  return pages.flatMap(page => page.items);
}
