import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestDepartment } from '../../test/testDepartment.ts';
import { setUpTestServer } from '../../test/testServer.ts';
import { runInDepartment } from './departmentScope.ts';

const server = setUpTestServer();

async function selectBackendPid(db) {
  const { rows } = await sql`SELECT pg_backend_pid() AS pid`.execute(db);
  return rows[0].pid;
}

test('a parallel read uses another connection', async () => {
  const { id } = await createTestDepartment(server);

  const [ownPid, parallelPid] = await runInDepartment(server.dependencies, id, context =>
    Promise.all([selectBackendPid(context.db), context.readInParallel(selectBackendPid)]),
  );

  expect(parallelPid).not.toBe(ownPid);
});

test("a parallel read sees only its department's rows", async () => {
  const { id } = await createTestDepartment(server);
  await createTestDepartment(server);

  const members = await runInDepartment(server.dependencies, id, context =>
    context.readInParallel(db => db.selectFrom('members').select('departmentId').execute()),
  );

  expect(members).toEqual([{ departmentId: id }]);
});

test('parallel reads complete when transactions hold every connection', async () => {
  const { id } = await createTestDepartment(server);
  const transactionCount = 2 * server.dependencies.database.pool.options.max;

  const pids = await Promise.all(
    Array.from({ length: transactionCount }, () =>
      runInDepartment(server.dependencies, id, context => context.readInParallel(selectBackendPid)),
    ),
  );

  expect(pids).toEqual(Array(transactionCount).fill(expect.any(Number)));
});
