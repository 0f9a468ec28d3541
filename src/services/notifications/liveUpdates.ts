import { focusManager } from '@tanstack/react-query';
import { invalidateTopics, queryClient } from '../queryClient';
import { synchronizeReminders } from './reminders';

/** One transaction announces several topics. Waiting this long refetches each query once. */
const INVALIDATION_DELAY_MS = 30;

const changedTopics = new Set<string>();
let flushTimer: ReturnType<typeof setTimeout> | undefined;

export function discardChangedTopics(): void {
  clearTimeout(flushTimer);
  flushTimer = undefined;
  changedTopics.clear();
}

/** Empties the batch, and updates the reminders that it outdates. */
function takeChangedTopics(): Set<string> {
  const topics = new Set(changedTopics);
  discardChangedTopics();
  if (topics.has('shifts')) synchronizeReminders();
  return topics;
}

export function flushChangedTopics(): void {
  void invalidateTopics(takeChangedTopics());
}

/** In the background, topics wait for the next focus, which saves the battery and mobile data. */
export function recordChangedTopic(topic: string): void {
  changedTopics.add(topic);
  if (focusManager.isFocused())
    flushTimer ??= setTimeout(flushChangedTopics, INVALIDATION_DELAY_MS);
}

/** A successful mutation refetches every query, which covers the topics announced until then. */
export function subscribeToMutations(): () => void {
  return queryClient.getMutationCache().subscribe(event => {
    if (event.type === 'updated' && event.action.type === 'success') takeChangedTopics();
  });
}
