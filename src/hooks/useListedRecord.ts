import { useQuery } from '@tanstack/react-query';
import { isTemporaryError } from '../services/apiError';
import { startWithListedRow, type CachedRow } from './listedRow';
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
  storedQuery: QueryDefinition<Item[]>,
  listRows?: () => CachedRow<Item>[],
): RecordQuery<Item> {
  const [topic] = storedQuery.queryKey;
  const isOnline = useIsOnline();
  const detail = useQuery({
    queryKey: [topic, id],
    queryFn: () => getRecord(id),
    meta: storedQuery.meta,
    ...(listRows && startWithListedRow(id, listRows)),
  });
  const list = useQuery({ ...storedQuery, enabled: !isOnline || detail.isError });
  const listedRecord = list.data?.find(item => item.id === id);
  const isListNewer = list.dataUpdatedAt > detail.dataUpdatedAt;
  const isAwaitingList = list.isPending && isTemporaryError(detail.error);
  return {
    data: isListNewer ? (listedRecord ?? detail.data) : detail.data,
    error: isAwaitingList ? null : detail.error,
    refetch: detail.refetch,
  };
}
