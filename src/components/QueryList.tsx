import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useIsWideEnough } from '../hooks/useLayoutSize';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { VirtualList, type VirtualListProps } from './common/VirtualList';
import { NoMatchState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { QueryView } from './QueryView';
import { ListSkeleton } from './skeletons/ListSkeleton';
import type { ListTable } from './table/columns';
import { VirtualTable } from './table/VirtualTable';

interface QueryListProps<Item> extends Pick<
  VirtualListProps<Item>,
  'renderRow' | 'getGroupTitle' | 'getGroupDetail' | 'ListHeaderComponent'
> {
  query: PagedQuery<Item> | UseQueryResult<Item[]>;
  /** The first-use state. While `isFiltered`, an empty list shows "no results" instead. */
  emptyState: ReactElement;
  isFiltered?: boolean;
  /** Replaces the rows and their groups in a window that is wide enough. */
  table?: ListTable<Item>;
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
  table,
  ListHeaderComponent,
  ...listProps
}: QueryListProps<Item>): ReactNode {
  const pullToRefresh = usePullToRefresh();
  const hasRoomForTable = useIsWideEnough('table');
  const pagedQuery = 'fetchNextPage' in query ? query : undefined;

  function loadNextPage(): void {
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetchingNextPage) void pagedQuery.fetchNextPage();
  }

  function renderItems(items: Item[]): ReactNode {
    const dataProps = {
      ...pullToRefresh,
      items,
      getKey: (item: Item) => item.id,
      onEndReached: loadNextPage,
      ListHeaderComponent,
      ListFooterComponent: pagedQuery && <NextPageState query={pagedQuery} />,
    };
    if (table && hasRoomForTable && items.length > 0) {
      return <VirtualTable {...dataProps} table={table} />;
    }
    return (
      <VirtualList
        {...listProps}
        {...dataProps}
        ListEmptyComponent={isFiltered ? <NoMatchState /> : emptyState}
      />
    );
  }

  return (
    <QueryView<Item[]> query={query} skeleton={<ListSkeleton rowCount={6} />}>
      {renderItems}
    </QueryView>
  );
}
