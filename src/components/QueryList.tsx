import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useIsWideEnough } from '../hooks/useLayoutSize';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { Touchable } from './common/Touchable';
import { VirtualList, type VirtualListProps } from './common/VirtualList';
import { NoMatchState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { QueryView } from './QueryView';
import { ListSkeleton } from './skeletons/ListSkeleton';
import type { ListTable } from './table/columns';
import { CellRow } from './table/RowLayouts';
import { TableHeader } from './table/SortControls';

interface QueryListProps<Item> extends Pick<
  VirtualListProps<Item>,
  'renderRow' | 'getGroupTitle' | 'getGroupDetail' | 'ListHeaderComponent'
> {
  query: PagedQuery<Item> | UseQueryResult<Item[]>;
  /** The first-use state. While `isFiltered`, an empty list shows "no results" instead. */
  emptyState: ReactElement;
  isFiltered?: boolean;
  /** Replaces `renderRow` in a window that is wide enough. */
  table?: ListTable<Item>;
}

function buildTableProps<Item>({
  columns,
  sort,
  onSort,
  onPressRow,
}: ListTable<Item>): Pick<VirtualListProps<Item>, 'cardHeader' | 'renderRow'> {
  return {
    cardHeader: <TableHeader columns={columns} sort={sort} onSort={onSort} />,
    renderRow: item => (
      <Touchable onPress={() => onPressRow(item)}>
        <CellRow columns={columns} row={item} />
      </Touchable>
    ),
  };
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
  ...listProps
}: QueryListProps<Item>): ReactNode {
  const pullToRefresh = usePullToRefresh();
  const hasRoomForTable = useIsWideEnough('table');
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
          {...(table && hasRoomForTable && buildTableProps(table))}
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
