import { focusManager } from '@tanstack/react-query';
import { invalidateTopics, queryClient } from '../queryClient';
import { synchronizeReminders } from './reminders';

/** One transaction announces several topics. Waiting this long refetches each query once. */
const INVALIDATION_DELAY_MS = 30;
/** Data this recent was loaded while the first connection was opening. */
const STARTUP_DATA_MAX_AGE_MS = 3000;

const changedTopics = new Set<string>();
let flushTimer: ReturnType<typeof setTimeout> | undefined;

export function discardChangedTopics(): void {
  clearTimeout(flushTimer);
  flushTimer = undefined;
  changedTopics.clear();
}

export function flushChangedTopics(): void {
  void invalidateTopics(new Set(changedTopics));
  if (changedTopics.has('shifts')) synchronizeReminders();
  discardChangedTopics();
}

/** In the background, topics wait for the next focus, which saves the battery and mobile data. */
export function recordChangedTopic(topic: string): void {
  changedTopics.add(topic);
  if (focusManager.isFocused())
    flushTimer ??= setTimeout(flushChangedTopics, INVALIDATION_DELAY_MS);
}

/** Covers the changes that were announced while no connection was open. */
export function invalidateUnwatchedQueries(isFirstConnection: boolean): Promise<void> {
  if (!isFirstConnection) return queryClient.invalidateQueries();
  return queryClient.invalidateQueries(
    { predicate: ({ state }) => Date.now() - state.dataUpdatedAt > STARTUP_DATA_MAX_AGE_MS },
    { cancelRefetch: false },
  );
}
