import { useQuery, type QueryKey } from '@tanstack/react-query';
import { isTemporaryError } from '../services/apiError';
import { startWithListedRow } from './listedRow';
import type { QueryDefinition } from './queryTypes';
import { useIsOnline } from './useIsOnline';

export interface RecordQuery<Item> {
  data: Item | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** The newer of a record's own response and its entry in a list that is kept for offline use. */
export function useListedRecord<Item extends { id: string }>(
  id: string,
  getRecord: (id: string) => Promise<Item>,
  listQuery: QueryDefinition<Item[]>,
  pagedListKey?: QueryKey,
): RecordQuery<Item> {
  const [topic] = listQuery.queryKey;
  const isOnline = useIsOnline();
  const detail = useQuery({
    queryKey: [topic, id],
    queryFn: () => getRecord(id),
    meta: listQuery.meta,
    ...(pagedListKey && startWithListedRow<Item>(pagedListKey, id)),
  });
  const list = useQuery({ ...listQuery, enabled: !isOnline || detail.isError });
  const listedRecord = list.data?.find(item => item.id === id);
  const isListNewer = list.dataUpdatedAt > detail.dataUpdatedAt;
  const isAwaitingList = list.isPending && isTemporaryError(detail.error);
  return {
    data: isListNewer ? (listedRecord ?? detail.data) : detail.data,
    error: isAwaitingList ? null : detail.error,
    refetch: detail.refetch,
  };
}
