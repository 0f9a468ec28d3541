import { createHash } from 'node:crypto';
import { isIPv6 } from 'node:net';
import { CompiledQuery, type Kysely } from 'kysely';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DB } from '../db/schema.generated.ts';
import { ApiError } from './errors.ts';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** An IPv4 address, or the /64 prefix of an IPv6 address: a subscriber has the whole prefix. */
export function getNetworkKey(ipAddress = ''): string {
  if (!isIPv6(ipAddress) || ipAddress.includes('.')) return ipAddress.replace(/^::ffff:/i, '');
  const [head = [], tail = []] = ipAddress.split('::').map(part => part.split(':').filter(Boolean));
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail]
    .slice(0, IPV6_PREFIX_GROUP_COUNT)
    .map(group => parseInt(group, 16))
    .join(':');
}

/**
 * Counts one request for `key`. Counters are in PostgreSQL, so they hold across processes.
 * When `db` is a transaction, the request counts only if it commits.
 */
export async function consumeRateLimit(
  db: Kysely<DB>,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: {
      query: ({ text, values }: { text: string; values: unknown[] }) =>
        db.executeQuery(CompiledQuery.raw(text, values)),
    },
    storeType: 'client',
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
