import { expect } from '@playwright/test';

export async function selectRows(server, query, values?) {
  return (await server.database.pool.query(query, values)).rows;
}

/** Terminates the server processes' connections, and no other. */
export async function dropConnections(server) {
  const terminated = await selectRows(
    server,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'tocsin'`,
  );
  expect(terminated).not.toEqual([]);
}

export function waitForBlockedQueries(server, queryCount) {
  const query = `SELECT pid FROM pg_stat_activity
                 WHERE datname = current_database() AND wait_event = 'relation'`;
  return expect.poll(() => selectRows(server, query)).toHaveLength(queryCount);
}

/** Keeps the requests and jobs that use `tableNames` in flight while `callback` runs. */
export async function runWithLockedTables(server, tableNames, callback) {
  const client = await server.database.pool.connect();
  try {
    await client.query(`BEGIN; LOCK ${tableNames.join(', ')}`);
    await callback();
  } finally {
    await client.query('ROLLBACK');
    client.release();
  }
}

/** The jobs that are due, running or waiting for a retry. */
export function listUnfinishedJobs(server) {
  return selectRows(
    server,
    `SELECT task_identifier, attempts, locked_by, last_error FROM graphile_worker.jobs
     WHERE run_at <= now() OR attempts > 0`,
  );
}
