import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import type { QueryCacheNotifyEvent } from '@tanstack/react-query';
import { version } from '../../../package.json';
import { getPlatform } from '../../platform';
import { hasErrorCode } from '../apiError';
import { queryClient } from '../queryClient';
import { getOwnerKey } from './owner';
import { readStoredItems, removeStoredItems } from './storedItems';

const KEY_PREFIX = 'cache|';
const MAX_AGE_MS = 30 * 24 * 60 * 60_000;

type Persister = ReturnType<typeof experimental_createQueryPersister>;

let persister: Persister | undefined;

function createPersister(owner: string): Persister {
  const { keyValueStorage } = getPlatform();
  return experimental_createQueryPersister({
    prefix: KEY_PREFIX + owner,
    // Another release may expect other response shapes.
    buster: version,
    maxAge: MAX_AGE_MS,
    refetchOnRestore: 'always',
    filters: { predicate: query => !query.meta?.isTransient },
    storage: {
      getItem: key => keyValueStorage.getItem(key),
      // A response can arrive after the sign-out that deleted the cache.
      setItem: (key, value) => getOwnerKey() === owner && keyValueStorage.setItem(key, value),
      removeItem: key => keyValueStorage.removeItem(key),
      entries: () => readStoredItems(KEY_PREFIX + owner),
    },
  });
}

/** A record that was deleted, or that the member may no longer read, must not reappear offline. */
function deleteRefusedQuery(event: QueryCacheNotifyEvent): void {
  if (event.type !== 'updated' || event.action.type !== 'error') return;
  const { error } = event.action;
  if (!hasErrorCode(error, 'not_found') && !hasErrorCode(error, 'not_permitted')) return;
  persister
    ?.removeQueries({ queryKey: event.query.queryKey, exact: true })
    .catch(getPlatform().reportError);
}

/** Empties the queries in memory, then stores and restores them under `owner`. */
export function openReadCache(owner: string | undefined): void {
  persister = owner === undefined ? undefined : createPersister(owner);
  const defaults = queryClient.getDefaultOptions();
  queryClient.clear();
  queryClient.getQueryCache().subscribe(deleteRefusedQuery);
  queryClient.setDefaultOptions({
    ...defaults,
    queries: { ...defaults.queries, persister: persister?.persisterFn },
  });
}

export async function deleteExpiredQueries(): Promise<void> {
  await persister?.persisterGc();
}

/** Deletes the stored queries of every owner. */
export function deleteReadCache(): Promise<void> {
  return removeStoredItems(KEY_PREFIX);
}
