import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { VirtualList, type VirtualListProps } from './common/VirtualList';
import { NoMatchState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { QueryView } from './QueryView';
import { ListSkeleton } from './skeletons/ListSkeleton';

interface QueryListProps<Item> extends Pick<
  VirtualListProps<Item>,
  'renderRow' | 'getGroupTitle' | 'getGroupDetail' | 'ListHeaderComponent'
> {
  query: PagedQuery<Item> | UseQueryResult<Item[]>;
  /** The first-use state. While `isFiltered`, an empty list shows "no results" instead. */
  emptyState: ReactElement;
  isFiltered?: boolean;
}

function NextPageState<Item>({ query }: { query: PagedQuery<Item> }): ReactNode {
  if (query.isFetchNextPageError)
    return <ErrorState error={query.error} onRetry={() => void query.fetchNextPage()} />;
  return query.hasNextPage ? <ListSkeleton rowCount={2} /> : null;
}

/** A screen's main list, with all its states. Use it in `<Screen containsList>`. */
export function QueryList<Item extends { id: string }>({
  query,
  emptyState,
  isFiltered,
  ...listProps
}: QueryListProps<Item>): ReactNode {
  const pullToRefresh = usePullToRefresh();
  const pagedQuery = 'fetchNextPage' in query ? query : undefined;

  function loadNextPage(): void {
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetchingNextPage) void pagedQuery.fetchNextPage();
  }

  return (
    <QueryView<Item[]> query={query} skeleton={<ListSkeleton rowCount={6} />}>
      {items => (
        <VirtualList
          {...listProps}
          {...pullToRefresh}
          items={items}
          getKey={item => item.id}
          onEndReached={loadNextPage}
          ListEmptyComponent={isFiltered ? <NoMatchState /> : emptyState}
          ListFooterComponent={pagedQuery && <NextPageState query={pagedQuery} />}
        />
      )}
    </QueryView>
  );
}
