import { createEmail } from '../support/apiClient.ts';
import { expect } from '../support/fixtures.ts';
import { runWithLockedTables, selectRows, waitForBlockedQueries } from './databaseFaults.ts';
import { test } from './fixtures.ts';

test('SIGTERM lets the running request and job finish', async ({ server, department }) => {
  const { api } = department.admin;
  const email = createEmail();
  let pendingRank, pendingExit;

  await runWithLockedTables(server, ['sign_in_codes', 'ranks'], async () => {
    await api.post('/auth/code', { email });
    pendingRank = api.post('/ranks', { name: 'Cadet' });
    await waitForBlockedQueries(server, 2);
    pendingExit = server.processes[0].stop('SIGTERM');
    await expect(() => expect(fetch(server.url)).rejects.toThrow()).toPass();
  });

  const [exitCode] = await pendingExit;
  expect(exitCode).toBe(0);
  expect(await pendingRank).toMatchObject({ name: 'Cadet' });
  expect(await server.mail.takeSignInCode(email)).toMatch(/^\d{6}$/);
  expect(
    await selectRows(server, 'SELECT id FROM graphile_worker.jobs WHERE attempts > 0'),
  ).toEqual([]);
});
