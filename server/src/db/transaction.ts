import type { Kysely } from 'kysely';
import type pg from 'pg';
import type { Database } from './database.ts';
import { runStatement } from './preparedStatements.ts';
import { createQueryBuilder, type Connection } from './queryBuilder.ts';
import type { DB } from './schema.generated.ts';

/**
 * Refuses the queries that `callback` leaves behind, such as those of a rejected `Promise.all`.
 * They would otherwise run in the connection's next transaction, which may be another department's.
 */
async function runOnClient<Result>(
  client: pg.PoolClient,
  beginStatement: string,
  callback: (db: Kysely<DB>) => Promise<Result>,
): Promise<Result> {
  let hasEnded = false;
  const connection: Connection = {
    query: (text, values) => {
      if (hasEnded) throw new Error('Query started after the end of its transaction');
      return runStatement(client, text, values);
    },
    release: () => {},
  };
  const db = createQueryBuilder(() => Promise.resolve(connection));
  try {
    const [, result] = await Promise.all([client.query(beginStatement), callback(db)]);
    return result;
  } finally {
    hasEnded = true;
  }
}

/** Never rejects: a connection on which `endStatement` fails is closed instead of being reused. */
async function endAndRelease(client: pg.PoolClient, endStatement: string): Promise<void> {
  const isBroken = await client.query(endStatement).then(
    () => false,
    () => true,
  );
  client.release(isBroken);
}

/**
 * Unlike Kysely's own transaction, this one pipelines: queries that start together are sent
 * without waiting for each other's results.
 */
export async function runInTransaction<Result>(
  { pool }: Database,
  callback: (db: Kysely<DB>) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const result = await runOnClient(client, 'BEGIN', callback);
    const { command } = await client.query('COMMIT');
    if (command === 'ROLLBACK')
      throw new Error('A query failed, so the transaction was rolled back');
    client.release();
    return result;
  } catch (error) {
    await endAndRelease(client, 'ROLLBACK');
    throw error;
  }
}

/** Has no write to lose, so it resolves without waiting for the end of the transaction. */
export async function runInReadOnlyTransaction<Result>(
  { pool }: Database,
  callback: (db: Kysely<DB>) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    return await runOnClient(client, 'BEGIN READ ONLY', callback);
  } finally {
    void endAndRelease(client, 'COMMIT');
  }
}
