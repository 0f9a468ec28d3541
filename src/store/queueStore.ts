import { create } from 'zustand';
import type { QueueEntry } from '../services/offline/queueEntry';

interface QueueState {
  /** The key of the membership whose queue is loaded. Undefined when signed out. */
  owner: string | undefined;
  /** Oldest first. A sent entry stays until the queries on screen include it. */
  entries: QueueEntry[];
}

export const useQueueStore = create<QueueState>()(() => ({ owner: undefined, entries: [] }));

/** Has no effect when another owner's queue was loaded while the caller was waiting. */
export function updateQueueEntries(
  owner: string,
  update: (entries: QueueEntry[]) => QueueEntry[],
): void {
  useQueueStore.setState(state =>
    state.owner === owner ? { entries: update(state.entries) } : state,
  );
}
