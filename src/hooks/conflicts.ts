import { hasErrorStatus } from '../services/apiError';
import { invalidateTopics } from '../services/queryClient';

/** A 409 means that the screen showed an outdated record. */
export function refetchAfterConflict(error: unknown, topic: string): void {
  if (hasErrorStatus(error, 409)) void invalidateTopics(new Set([topic]));
}
