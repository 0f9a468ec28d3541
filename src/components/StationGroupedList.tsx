import type { ReactElement, ReactNode } from 'react';
import { useManagedStationOptions, useStationNameLookup } from '../hooks/stations';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { VirtualList } from './common/VirtualList';
import { QueryView, type QueryState } from './QueryView';

interface StationGroupedListProps<Item> {
  query: QueryState<Item[]>;
  emptyState: ReactElement;
  renderRow(item: Item): ReactNode;
}

/** The records of the stations that the member manages. Use it in `<Screen containsList>`. */
export function StationGroupedList<Item extends { id: string; stationId: string }>({
  query,
  emptyState,
  renderRow,
}: StationGroupedListProps<Item>): ReactNode {
  const stationOptions = useManagedStationOptions();
  const getStationName = useStationNameLookup();
  const pullToRefresh = usePullToRefresh();
  return (
    <QueryView query={query}>
      {items => (
        <VirtualList
          {...pullToRefresh}
          items={stationOptions.flatMap(({ value }) =>
            items.filter(({ stationId }) => stationId === value),
          )}
          getKey={({ id }) => id}
          getGroupTitle={({ stationId }) => getStationName(stationId)}
          ListEmptyComponent={emptyState}
          renderRow={renderRow}
        />
      )}
    </QueryView>
  );
}
