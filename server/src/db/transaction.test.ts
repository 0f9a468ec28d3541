import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createEmail } from '../../test/testDepartment.ts';
import { setUpTestServer } from '../../test/testServer.ts';
import { upsertAccount } from '../modules/auth/queries.ts';
import { runInReadOnlyTransaction, runInTransaction } from './transaction.ts';

const server = setUpTestServer();

function selectAccounts(email) {
  return server.dependencies.database.db
    .selectFrom('accounts')
    .select('email')
    .where('email', '=', email)
    .execute();
}

test('a callback that throws leaves no write', async () => {
  const email = createEmail();

  const transaction = runInTransaction(server.dependencies.database, async db => {
    await upsertAccount(db, email, new Date());
    throw new Error('Refused');
  });

  await expect(transaction).rejects.toThrow('Refused');
  expect(await selectAccounts(email)).toEqual([]);
});

test('a transaction whose failed query was caught does not report success', async () => {
  const transaction = runInTransaction(server.dependencies.database, db =>
    sql`SELECT 1 / 0`.execute(db).catch(() => 'ignored'),
  );

  await expect(transaction).rejects.toThrow('rolled back');
});

test('a read-only transaction refuses a write', async () => {
  const transaction = runInReadOnlyTransaction(server.dependencies.database, db =>
    upsertAccount(db, createEmail(), new Date()),
  );

  await expect(transaction).rejects.toThrow('read-only transaction');
});

test.each([
  ['succeeds', sql`SELECT 1`],
  ['fails', sql`SELECT 1 / 0`],
])('a read-only transaction that %s releases its connection', async (_outcome, query) => {
  const { database } = server.dependencies;

  await Promise.allSettled([runInReadOnlyTransaction(database, db => query.execute(db))]);

  await expect.poll(() => database.pool.totalCount - database.pool.idleCount).toBe(0);
});

test('queries that start together each get their own rows', async () => {
  const results = await runInTransaction(server.dependencies.database, db =>
    Promise.all([1, 2, 3].map(value => sql`SELECT ${value}::integer AS value`.execute(db))),
  );

  expect(results.map(({ rows }) => rows[0].value)).toEqual([1, 2, 3]);
});

test('a query that starts after the transaction has ended is refused', async () => {
  const { db } = await runInTransaction(server.dependencies.database, async db => ({ db }));

  await expect(sql`SELECT 1`.execute(db)).rejects.toThrow('after the end of its transaction');
});

test('column names and the keys inside JSON values become camelCase', async () => {
  const query = sql`SELECT '[{"slot_id": {"is_vacant": true}}]'::json AS crew_members`;

  const { rows } = await runInTransaction(server.dependencies.database, db => query.execute(db));

  expect(rows).toEqual([{ crewMembers: [{ slotId: { isVacant: true } }] }]);
});
