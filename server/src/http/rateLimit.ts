import { createHash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database.ts';
import { ApiError } from './errors.ts';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

/** Counts one request for `key`. Counters are in PostgreSQL, so they hold across processes. */
export async function consumeRateLimit(
  database: Database,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(createHash('sha256').update(key).digest('hex'));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError(
      429,
      'rate_limited',
      `${limit.name} allows ${limit.maxRequestCount} requests in ${limit.windowSeconds} s`,
      { minutes: Math.ceil(error.msBeforeNext / 60_000) },
    );
  }
}
