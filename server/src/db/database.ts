import { userInfo } from 'node:os';
import type { Kysely } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../config.ts';
import { runStatement } from './preparedStatements.ts';
import { createQueryBuilder } from './queryBuilder.ts';
import type { DB } from './schema.generated.ts';

pg.types.setTypeParser(pg.types.builtins.DATE, text => text);
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, text => new Date(text));
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// pg reads the default user from $USER, which service managers and CI often leave unset.
pg.defaults.user ??= userInfo().username;

/** With this many connections busy, a parallel query would only compete with them for a core. */
const BUSY_CONNECTION_COUNT = 4;

/** Unscoped access that bypasses row-level security. Department code gets a context instead. */
export interface Database {
  url: string;
  pool: pg.Pool;
  db: Kysely<DB>;
}

export function hasSpareConnection({ pool }: Database): boolean {
  return pool.totalCount - pool.idleCount + pool.waitingCount < BUSY_CONNECTION_COUNT;
}

export async function connectDatabase(
  url: string,
  logger: Logger,
  maxConnectionCount = 16,
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: maxConnectionCount,
    // A new connection has no prepared statement or cached plan, so idle ones stay open. Replacing
    // each one daily frees the statements that are no longer used.
    idleTimeoutMillis: 0,
    maxLifetimeSeconds: 86_400,
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    // The default random_page_cost assumes a hard disk, and scans a small table for each outer row.
    // In some time zones an old instant has an offset with seconds, which Date cannot parse.
    options: '-c jit=off -c random_page_cost=1.1 -c timezone=UTC',
  });
  const logConnectionError = (error: Error): void => {
    logger.warn({ reason: error.message }, 'Database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL (${message || code}). Check DATABASE_URL.`,
    );
  }

  const db = createQueryBuilder(async () => {
    const client = await pool.connect();
    return {
      query: (text, values) => runStatement(client, text, values),
      release: error => client.release(error),
    };
  });
  return { url, pool, db };
}
