// Each entry has its own key, so that two tabs never overwrite each other's entries.
import { getPlatform } from '../../platform';
import { updateQueueEntries, useQueueStore } from '../../store/queueStore';
import { ApiError } from '../apiError';
import { QUEUE_FORMAT_VERSION, type QueueEntry } from './queueEntry';
import { deleteReadCache } from './readCache';
import { readStoredItems } from './storedItems';
import { postTabMessage } from './tabMessages';

function getKeyPrefix(owner: string): string {
  return `queue|${owner}|`;
}

function sortEntries(entries: QueueEntry[]): QueueEntry[] {
  return entries.sort((first, second) => first.queuedAt - second.queuedAt);
}

/** Oldest first. An entry that a newer release stored is left for that release. */
export async function readQueue(owner: string): Promise<QueueEntry[]> {
  const items = await readStoredItems(getKeyPrefix(owner));
  const entries = items.map(([, value]) => JSON.parse(value) as QueueEntry);
  return sortEntries(entries.filter(entry => entry.formatVersion === QUEUE_FORMAT_VERSION));
}

/** Replaces the entries on screen with the stored ones. */
export async function reloadQueue(): Promise<void> {
  const { owner, entries: previousEntries } = useQueueStore.getState();
  if (owner === undefined) return;
  const storedEntries = await readQueue(owner);
  const hasChangedDuringRead = useQueueStore.getState().entries !== previousEntries;
  if (hasChangedDuringRead) await reloadQueue();
  else updateQueueEntries(owner, () => storedEntries);
}

/** When the storage is full, the read cache gives way: unlike `value`, it can be fetched again. */
async function setItemEvictingCache(key: string, value: string): Promise<void> {
  const setItem = (): Promise<void> => getPlatform().keyValueStorage.setItem(key, value);
  try {
    await setItem().catch(() => deleteReadCache().then(setItem));
  } catch (error) {
    throw new ApiError({ status: 0, code: 'storage_full', detail: String(error), parameters: {} });
  }
}

/** Adds or replaces `entry`, first in storage and then on screen. */
export async function saveEntry(entry: QueueEntry): Promise<void> {
  await setItemEvictingCache(getKeyPrefix(entry.owner) + entry.id, JSON.stringify(entry));
  updateQueueEntries(entry.owner, entries =>
    sortEntries([...entries.filter(({ id }) => id !== entry.id), entry]),
  );
  postTabMessage({ type: 'queueChanged' });
}

export function deleteStoredEntry({ owner, id }: QueueEntry): Promise<void> {
  return getPlatform().keyValueStorage.removeItem(getKeyPrefix(owner) + id);
}

/** Takes entries that are no longer stored off the screen, in every tab. */
export function hideEntries(owner: string, removedEntries: QueueEntry[]): void {
  const removedIds = new Set(removedEntries.map(({ id }) => id));
  updateQueueEntries(owner, entries => entries.filter(({ id }) => !removedIds.has(id)));
  postTabMessage({ type: 'queueChanged' });
}
