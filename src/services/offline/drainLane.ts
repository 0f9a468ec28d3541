import { getPlatform } from '../../platform';
import { queryClient } from '../queryClient';
import { releaseQueuedFile } from './fileLane';
import type { QueueEntry, QueueLane } from './queueEntry';
import { hideEntries, readQueue } from './queueStorage';
import { sendEntry, type SendOutcome } from './sendEntry';

export type OutcomeListener = (entry: QueueEntry, outcome: SendOutcome) => void;

interface DrainOptions {
  owner: string;
  lane: QueueLane;
  isStopped(): boolean;
  onOutcome: OutcomeListener;
}

/** Sent entries stay on screen until the server's copy has loaded, so that nothing flickers. */
async function replaceWithServerData(owner: string, sentEntries: QueueEntry[]): Promise<void> {
  await queryClient.invalidateQueries();
  hideEntries(owner, sentEntries);
}

/**
 * Sends the lane's pending entries in order, while no other tab does. Resolves to false when it
 * stopped at an entry that must be sent again later.
 */
export function drainLane({ owner, lane, isStopped, onOutcome }: DrainOptions): Promise<boolean> {
  return getPlatform().tabs.runExclusive(`queue|${lane}`, async () => {
    const entries = (await readQueue(owner)).filter(entry => entry.lane === lane && !entry.refusal);
    const sentEntries: QueueEntry[] = [];
    try {
      for (const entry of entries) {
        if (isStopped()) return false;
        const outcome = await sendEntry(entry);
        if (outcome.type === 'deferred') return false;
        if (!isStopped()) onOutcome(entry, outcome);
        if (outcome.type === 'refused') continue;
        sentEntries.push(entry);
        if (entry.lane === 'files') await releaseQueuedFile(entry.file);
      }
      return true;
    } finally {
      if (sentEntries.length > 0) void replaceWithServerData(owner, sentEntries);
    }
  });
}
