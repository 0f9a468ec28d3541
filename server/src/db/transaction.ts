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
    const [, result] = await Promise.all([client.query('BEGIN'), callback(db)]);
    return result;
  } finally {
    hasEnded = true;
  }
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
    const result = await runOnClient(client, callback);
    const { command } = await client.query('COMMIT');
    if (command === 'ROLLBACK')
      throw new Error('A query failed, so the transaction was rolled back');
    client.release();
    return result;
  } catch (error) {
    const isBroken = await client.query('ROLLBACK').then(
      () => false,
      () => true,
    );
    client.release(isBroken);
    throw error;
  }
}
