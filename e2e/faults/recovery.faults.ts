import { setTimeout as sleep } from 'node:timers/promises';
import { createEmail } from '../support/apiClient.ts';
import { expect } from '../support/fixtures.ts';
import { startCluster } from './cluster.ts';
import {
  dropConnections,
  listUnfinishedJobs,
  runWithLockedTables,
  selectRows,
  waitForBlockedQueries,
} from './databaseFaults.ts';
import { test } from './fixtures.ts';
import { startLiveDevice } from './liveDevice.ts';
import { WORKLOADS } from './workloads.ts';

/** One more than a batch of offers. */
const MEMBER_COUNT = 6;
const WORKLOAD_PAUSE_MS = 300;
const FAULT_INTERVAL_MS = 2000;
const SMTP_OUTAGE_MS = 4000;
const RECOVERY_TIMEOUT_MS = 60_000;

async function repeatWorkload(runWorkload, context, signal) {
  const checks = [];
  while (!signal.aborted) {
    checks.push(await runWorkload(context));
    await sleep(WORKLOAD_PAUSE_MS);
  }
  return checks;
}

/** The locks hold a sign-in job, then every audited write, in the middle of its transaction. */
function killBothDuringWrites({ server, cluster, department, signInEmail }) {
  return runWithLockedTables(server, ['sign_in_codes'], async () => {
    await cluster.callApi(department.admin, 'POST', '/auth/code', { email: signInEmail });
    await waitForBlockedQueries(server, 1);
    await runWithLockedTables(server, ['audit_events'], async () => {
      await sleep(FAULT_INTERVAL_MS);
      await Promise.all([cluster.killProcess(0), cluster.killProcess(1)]);
    });
  });
}

async function injectFaults(context) {
  const { server, cluster } = context;
  const faults = [
    () => killBothDuringWrites(context),
    () => Promise.all([server.mail.suspendFor(SMTP_OUTAGE_MS), cluster.killProcess(0)]),
    () => dropConnections(server),
    () => cluster.killProcess(1),
    () => dropConnections(server),
    () => dropConnections(server),
  ];
  for (const injectFault of faults) {
    await sleep(FAULT_INTERVAL_MS);
    await injectFault();
  }
}

/** The app shows an alert id once, so an offer must have exactly one alert. */
async function listMisdeliveredOffers(server, { memberId, alertIds }) {
  const offers = await selectRows(
    server,
    `SELECT request_id, ARRAY(
       SELECT id FROM alerts
       WHERE ref_id = request_id AND member_id = $1 AND kind = 'replacement_offered'
     ) AS ids
     FROM replacement_offers JOIN replacement_requests ON replacement_requests.id = request_id
     WHERE member_id = $1 AND status = 'offered'`,
    [memberId],
  );
  expect(offers).not.toEqual([]);
  return offers.filter(({ ids }) => ids.length !== 1 || !alertIds.has(ids[0]));
}

test('two processes under load recover from kills, lost connections and an SMTP outage', async ({
  server,
  department,
}) => {
  const members = await Promise.all(
    Array.from({ length: MEMBER_COUNT }, (_member, index) =>
      department.addMember({
        displayName: `Pompier ${index}`,
        employment: 'full_time',
        skills: ['firefighter_1'],
      }),
    ),
  );
  const cluster = await startCluster(server);
  const devices = members.map(member => startLiveDevice(cluster, member));
  const context = { server, cluster, department, members, signInEmail: createEmail() };

  const load = new AbortController();
  const [checksByWorkload] = await Promise.all([
    Promise.all(Object.values(WORKLOADS).map(run => repeatWorkload(run, context, load.signal))),
    injectFaults(context).finally(() => load.abort()),
  ]);

  await test.step('the faults interrupted requests, and none got a 500', () => {
    expect(cluster.failures.retriedCount).toBeGreaterThan(0);
    expect(cluster.failures.unexpectedErrors).toEqual([]);
  });
  await test.step('every due job runs', () =>
    expect.poll(() => listUnfinishedJobs(server), { timeout: RECOVERY_TIMEOUT_MS }).toEqual([]));
  await test.step('the job of a killed process runs again', () =>
    server.mail.takeSignInCode(context.signInEmail));
  for (const [index, title] of Object.keys(WORKLOADS).entries()) {
    const checks = checksByWorkload[index];
    await test.step(`${title} (${checks.length} times)`, async () => {
      for (const runCheck of checks) await runCheck();
    });
  }
  await test.step('every pending offer reached its device as one alert', async () => {
    for (const device of devices) {
      await expect.poll(() => listMisdeliveredOffers(server, device)).toEqual([]);
    }
  });
  await Promise.all(devices.map(device => device.stop()));
  await test.step('no process crashed', async () => {
    for (const url of [cluster.getNextUrl(), cluster.getNextUrl()]) {
      expect((await fetch(`${url}/api/health/ready`)).status).toBe(200);
    }
  });
});
