import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../time/duration.ts';

const DEADLINE_LEAD_MS = HOUR_MS;
const SHORT_NOTICE_MS = 2 * HOUR_MS;
const URGENT_DEADLINE_MS = 3 * HOUR_MS;
const STANDARD_BATCH_INTERVAL_MS = 2 * HOUR_MS;
const MIN_BATCH_INTERVAL_MS = 5 * MINUTE_MS;

export function getDefaultDeadline(start: Date, now: Date): Date {
  const isShortNotice = start.getTime() - now.getTime() < SHORT_NOTICE_MS;
  return isShortNotice ? start : addMilliseconds(start, -DEADLINE_LEAD_MS);
}

/** An urgent request spreads its batches over the remaining time, so that all go out. */
export function getBatchIntervalMs(deadline: Date, now: Date, batchCount: number): number {
  const remainingMs = deadline.getTime() - now.getTime();
  if (remainingMs >= URGENT_DEADLINE_MS) return STANDARD_BATCH_INTERVAL_MS;
  return Math.max(Math.floor(remainingMs / batchCount), MIN_BATCH_INTERVAL_MS);
}
