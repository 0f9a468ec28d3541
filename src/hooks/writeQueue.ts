import { useMemo } from 'react';
import type { RequestBody } from '../services/apiTypes';
import type { QueuedFile, QueueEntry } from '../services/offline/queueEntry';
import type { QueuedMethod, QueuedPath } from '../services/offline/writeQueue';
import { useQueueStore } from '../store/queueStore';

export interface PendingWrite<Body> {
  /** The record's id. */
  id: string;
  body: Body;
  /** Epoch milliseconds. */
  queuedAt: number;
}

/** The signed-in member's queue, oldest first. */
export function useQueueEntries(): { pending: QueueEntry[]; refused: QueueEntry[] } {
  const entries = useQueueStore(state => state.entries);
  return useMemo(
    () => ({
      pending: entries.filter(entry => !entry.refusal),
      refused: entries.filter(entry => entry.refusal),
    }),
    [entries],
  );
}

/**
 * The records of `pathTemplate` whose last pending write is a `method`. Show them in place of the
 * server's records with the same ids. A refused write leaves this list, which rolls it back.
 */
export function usePendingWrites<Method extends QueuedMethod, Path extends QueuedPath<Method>>(
  method: Method,
  pathTemplate: Path,
): PendingWrite<RequestBody<Method, Path>>[] {
  const { pending } = useQueueEntries();
  return useMemo(() => {
    const writes = pending.flatMap(entry =>
      entry.lane === 'records' && entry.pathTemplate === pathTemplate ? entry : [],
    );
    const lastWritesById = new Map(writes.map(write => [write.recordId, write]));
    return [...lastWritesById.values()]
      .filter(write => write.method === method)
      .map(({ recordId, body, queuedAt }) => ({
        id: recordId,
        body: body as RequestBody<Method, Path>,
        queuedAt,
      }));
  }, [pending, method, pathTemplate]);
}

export function usePendingFiles(): QueuedFile[] {
  const { pending } = useQueueEntries();
  return useMemo(
    () => pending.flatMap(entry => (entry.lane === 'files' ? entry.file : [])),
    [pending],
  );
}
