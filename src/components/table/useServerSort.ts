import { useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsWideEnough } from '../../hooks/useLayoutSize';
import type { ServerSort, TableSort } from './columns';

/**
 * The order of a paged list. It applies only while the table is shown and the server is reachable.
 * `defaultKey` names the column that the server sorts by when it is asked for none.
 */
export function useServerSort<Key extends string>(defaultKey?: Key): ServerSort<Key> {
  const [sort, setSort] = useState<TableSort<Key>>();
  const isOnline = useIsOnline();
  const isTable = useIsWideEnough('table');
  const defaultSort = defaultKey && { key: defaultKey, isDescending: false };

  if (!isOnline || !isTable) return { sort: defaultSort };
  return {
    sort: sort ?? defaultSort,
    sortQuery: sort && { sort: sort.key, order: sort.isDescending ? 'desc' : 'asc' },
    onSort: setSort,
  };
}
