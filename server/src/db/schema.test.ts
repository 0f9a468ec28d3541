import { expect, test } from 'vitest';
import { setUpTestServer } from '../../test/testServer.ts';

/** The tables that hold no department data. */
const SHARED_TABLES = [
  'accounts',
  'kysely_migration',
  'kysely_migration_lock',
  'rate_limits',
  'sessions',
  'sign_in_codes',
  'worker_heartbeats',
];

const server = setUpTestServer();

async function selectNames(query) {
  const { rows } = await server.dependencies.database.pool.query({ text: query, rowMode: 'array' });
  return rows.flat().sort();
}

function selectTableNames(condition) {
  return selectNames(`
    SELECT relname FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm') AND (${condition})`);
}

test('every department table has row-level security, with the isolation policy only', async () => {
  const unprotectedTables = await selectTableNames(`
    NOT relrowsecurity
    OR ARRAY(SELECT polname FROM pg_policy WHERE polrelid = pg_class.oid) <> '{department_isolation}'`);
  expect(unprotectedTables).toEqual(SHARED_TABLES);
});

test('a department transaction has no privilege on the shared tables, except the counters', async () => {
  const inaccessibleTables = await selectTableNames(
    `NOT has_table_privilege('tocsin_tenant', oid, 'SELECT, INSERT, UPDATE, DELETE')`,
  );
  expect(inaccessibleTables).toEqual(SHARED_TABLES.filter(name => name !== 'rate_limits'));
});

test('every foreign key to a department table includes department_id', async () => {
  const unscopedKeys = await selectNames(`
    SELECT conname FROM pg_constraint
    JOIN pg_attribute ON attrelid = confrelid AND attname = 'department_id'
    WHERE contype = 'f' AND attnum <> ALL (confkey)`);
  expect(unscopedKeys).toEqual([]);
});
