import { v4 as createUuid } from 'uuid';
import { useQueueStore } from '../../store/queueStore';
import type { ApiPath, RequestBody } from '../apiTypes';
import { createSessionEndedError } from '../tokens';
import { releaseQueuedFile } from './fileLane';
import {
  QUEUE_FORMAT_VERSION,
  type QueuedFile,
  type QueueEntry,
  type QueueOperation,
  type RecordOperation,
  type WriteSummary,
} from './queueEntry';
import { deleteStoredEntry, hideEntries, reloadQueue, saveEntry } from './queueStorage';

export type { QueuedFile, WriteSummary };
export type QueuedMethod = RecordOperation['method'];
export type QueuedPath<Method extends QueuedMethod> = Extract<ApiPath<Method>, `${string}/{id}`>;

type NewWrite<Method extends QueuedMethod, Path extends QueuedPath<Method>> = {
  /** The record's id. The device generates it for a new record. */
  id: string;
  summary: WriteSummary;
} & (Method extends 'put' ? { body: RequestBody<Method, Path> & object } : { body?: undefined });

let lastQueuedAt = 0;

/** Later than every queued entry, even within one millisecond or after the clock is set back. */
function createTimestamp(entries: QueueEntry[]): number {
  lastQueuedAt = Math.max(Date.now(), lastQueuedAt + 1, (entries.at(-1)?.queuedAt ?? 0) + 1);
  return lastQueuedAt;
}

async function enqueueOperation(operation: QueueOperation, summary: WriteSummary): Promise<void> {
  const { owner, entries } = useQueueStore.getState();
  if (owner === undefined) throw createSessionEndedError();
  await saveEntry({
    ...operation,
    formatVersion: QUEUE_FORMAT_VERSION,
    id: createUuid(),
    owner,
    queuedAt: createTimestamp(entries),
    summary,
  });
}

/** Resolves once the write is stored on the device. The sender adds `editedAt`. */
export function enqueueWrite<Method extends QueuedMethod, Path extends QueuedPath<Method>>(
  method: Method,
  pathTemplate: Path,
  { id, body, summary }: NewWrite<Method, Path>,
): Promise<void> {
  return enqueueOperation({ lane: 'records', method, pathTemplate, recordId: id, body }, summary);
}

export async function enqueueFiles(files: QueuedFile[], summary: WriteSummary): Promise<void> {
  await Promise.all(files.map(file => enqueueOperation({ lane: 'files', file }, summary)));
}

/** The entry keeps its `editedAt`, so it cannot overwrite an edit made since. */
export function retryRefusedEntry(entry: QueueEntry): Promise<void> {
  return saveEntry({ ...entry, refusal: undefined });
}

export async function discardEntry(entry: QueueEntry): Promise<void> {
  await deleteStoredEntry(entry);
  hideEntries(entry.owner, [entry]);
  if (entry.lane === 'files') await releaseQueuedFile(entry.file);
}

/** Skips the retry delay: the sender runs whenever the queue is loaded. */
export function sendQueueNow(): Promise<void> {
  return reloadQueue();
}
