import { once } from 'node:events';
import { runOnce } from 'graphile-worker';
import { pino } from 'pino';
import { SMTPServer } from 'smtp-server';
import supertest from 'supertest';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createEmail, createTestDepartment } from '../test/testDepartment.ts';
import { setUpTestServer } from '../test/testServer.ts';
import { createApp } from './app.ts';
import { unlockAbandonedJobs } from './jobs/lockRecovery.ts';
import { createWorkerOptions } from './jobs/worker.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { issueSignInCode } from './modules/auth/signInCodeService.ts';
import { jobHandlers } from './modules/index.ts';
import { redactError } from './redactError.ts';

const server = setUpTestServer();

function runStatement(statement, values?) {
  return server.dependencies.database.pool.query(statement, values);
}

describe('a request that waits for a lock', () => {
  let admin, stationId, blocker, pendingResponse, waitingProcessId;

  beforeEach(async () => {
    ({ admin, stationId } = await createTestDepartment(server));
    blocker = await server.dependencies.database.pool.connect();
    onTestFinished(() => blocker.release());
    // The request locks its station, then waits to write the audit event.
    await blocker.query('BEGIN; LOCK audit_events');
    pendingResponse = admin.patch(`/stations/${stationId}`, { name: 'Caserne Nord' });
    waitingProcessId = await vi.waitUntil(
      async () => {
        const { rows } = await runStatement(
          `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        );
        return rows[0]?.pid;
      },
      { interval: 10, timeout: 20_000 },
    );
  });

  test('succeeds after a deadlock', async () => {
    // PostgreSQL normally rolls back the request, which waited first, but may choose the blocker.
    await Promise.allSettled([blocker.query('LOCK stations')]);
    await blocker.query('ROLLBACK');
    expect((await pendingResponse).status).toBe(200);
  });

  test('gives 503 when its connection is lost, and succeeds when sent again', async () => {
    await runStatement('SELECT pg_terminate_backend($1)', [waitingProcessId]);
    const { status } = await pendingResponse;
    await blocker.query('ROLLBACK');
    const retry = await admin.patch(`/stations/${stationId}`, { name: 'Caserne Nord' });
    expect([status, retry.status]).toEqual([503, 200]);
  });
});

describe('a job locked a minute ago', () => {
  beforeEach(async () => {
    await server.createRequest().post('/auth/code').send({ email: createEmail() });
    await runStatement(
      `UPDATE graphile_worker._private_jobs SET locked_by = 'pool-1', locked_at = now() - interval '1 minute';
       DELETE FROM worker_heartbeats`,
    );
  });

  test.each([
    ['runs again when its process has stopped reporting', [], 1],
    ['stays locked while its process reports', ['pool-1'], 0],
  ])('%s', async (_title, busyPoolIds, expectedMailCount) => {
    await unlockAbandonedJobs(server.dependencies.database.db, busyPoolIds);
    await server.runDueJobs();
    expect(server.mailer.messages).toHaveLength(expectedMailCount);
  });
});

describe('the log', () => {
  let log, dependencies, email;

  beforeEach(() => {
    log = '';
    email = createEmail();
    const logger = pino({ level: 'trace', base: null }, { write: line => (log += line) });
    dependencies = { ...server.dependencies, logger };
  });

  test('holds no address, code, token or search of a request', async () => {
    const api = supertest(createApp(dependencies));
    const code = await issueSignInCode(dependencies, email);
    const { body: tokens } = await api
      .post('/api/auth/verify')
      .send({ email, code, useCookie: true });
    await api.get('/api/members?search=Tremblay').auth(tokens.accessToken, { type: 'bearer' });

    const [tokenHeader] = tokens.accessToken.split('.');
    expect(log).toContain('"route":"/members"');
    expect(log).not.toMatch(new RegExp(`${email}|\\b${code}\\b|${tokenHeader}|Tremblay|127\\.0`));
  });

  test('reports a refused mail without its recipient', async () => {
    const smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox ${address}`)),
    });
    const listener = smtpServer.listen(0, '127.0.0.1');
    onTestFinished(() => new Promise(resolve => smtpServer.close(resolve)));
    await once(listener, 'listening');
    const mailer = createSmtpMailer(`smtp://127.0.0.1:${listener.address().port}`, createEmail());

    await server.createRequest().post('/auth/code').send({ email });
    await runOnce(createWorkerOptions({ ...dependencies, mailer }, jobHandlers));
    expect(log).toContain('The SMTP server replied 550');
    expect(log).not.toContain(email);
  });

  test('omits the value that PostgreSQL refused', async () => {
    const error = await runStatement(`SELECT 'Tremblay'::uuid`).catch(redactError);
    expect(error.stack).toMatch(/^error: PostgreSQL data exception 22P02\n {4}at /);
  });

  test('masks an address in any other error', () => {
    expect(redactError(new Error(`Invalid ${email}`)).message).toBe('Invalid [email]');
  });
});
