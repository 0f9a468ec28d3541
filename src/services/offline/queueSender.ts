import { focusManager, onlineManager } from '@tanstack/react-query';
import { getPlatform } from '../../platform';
import { useConnectionStore } from '../../store/connectionStore';
import { useQueueStore } from '../../store/queueStore';
import { drainLane, type OutcomeListener } from './drainLane';
import { getOwnerKey } from './owner';
import type { QueueLane } from './queueEntry';

const LANES: QueueLane[] = ['records', 'files'];
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface Scheduler {
  requestRun(): void;
  cancelRetry(): void;
}

/** Runs `task` on request, one run at a time, and retries with backoff until it resolves to true. */
function createScheduler(task: () => Promise<boolean>, isStopped: () => boolean): Scheduler {
  let isRunning = false;
  let isRunRequested = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function finishRun(isComplete: boolean): void {
    isRunning = false;
    if (isComplete) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      if (isRunRequested) requestRun();
    } else {
      retryTimer = setTimeout(requestRun, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function requestRun(): void {
    isRunRequested = isRunning;
    if (isRunning || isStopped()) return;
    isRunning = true;
    clearTimeout(retryTimer);
    task().then(finishRun, (error: unknown) => {
      getPlatform().reportError(error);
      finishRun(false);
    });
  }

  return { requestRun, cancelRetry: () => clearTimeout(retryTimer) };
}

/** Sends the queue of `owner` until the returned function is called. */
export function startQueueSender(owner: string, onOutcome: OutcomeListener): () => void {
  let isCancelled = false;
  const isStopped = (): boolean => isCancelled || getOwnerKey() !== owner;
  const schedulers = LANES.map(lane =>
    createScheduler(() => drainLane({ owner, lane, isStopped, onOutcome }), isStopped),
  );
  const sendAll = (): void => schedulers.forEach(scheduler => scheduler.requestRun());

  const unsubscribers = [
    useQueueStore.subscribe(sendAll),
    focusManager.subscribe(sendAll),
    onlineManager.subscribe(sendAll),
    useConnectionStore.subscribe((current, previous) => {
      if (current.isServerReachable && !previous.isServerReachable) sendAll();
    }),
  ];
  sendAll();

  return () => {
    isCancelled = true;
    unsubscribers.forEach(unsubscribe => unsubscribe());
    schedulers.forEach(scheduler => scheduler.cancelRetry());
  };
}
