import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import { pino } from 'pino';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase, getDatabaseUrl } from '../dev/databases.ts';
import { createFakeMailer } from '../dev/fakeMailer.ts';
import { createFakePushGateway } from '../dev/fakePushGateway.ts';
import { createApp } from '../src/app.ts';
import { connectDatabase } from '../src/db/database.ts';
import { createWorkerOptions } from '../src/jobs/worker.ts';
import { jobHandlers } from '../src/modules/index.ts';
import { createDiskMediaStorage } from '../src/modules/media/mediaStorage.ts';
import { startServer } from '../src/server.ts';
import { systemClock } from '../src/time/clock.ts';

/** A Saturday. Every test starts with the clock stopped at this instant. */
export const TEST_START = '2027-01-09T09:00:00-05:00';

/** Starts a server on its own database for the calling test file. Jobs run only on request. */
export function setUpTestServer() {
  const server = {
    url: '',
    dependencies: undefined,
    mailer: createFakeMailer(),
    pushGateway: createFakePushGateway(),

    createRequest: () => supertest(`${server.url}/api`),

    /** Runs every due job, and rethrows the first error of a job that failed. */
    async runDueJobs() {
      const errors = [];
      const handlers = jobHandlers.map(handler => ({
        ...handler,
        run: (dependencies, payload) =>
          handler.run(dependencies, payload).catch(error => {
            errors.push(error);
            throw error;
          }),
      }));
      await runOnce(createWorkerOptions(server.dependencies, handlers));
      if (errors.length > 0) throw errors[0];
    },

    /** Sets the clock to an ISO instant, then runs the jobs that are due. */
    async setClock(instant) {
      vi.setSystemTime(instant);
      await server.runDueJobs();
    },

    advanceClock: milliseconds => server.setClock(Date.now() + milliseconds),
  };
  let databaseName, mediaDirectory, runningServer;

  beforeAll(async () => {
    vi.setSystemTime(TEST_START);
    const logger = pino({ level: 'error' });
    databaseName = await createTemporaryDatabase(inject('templateDatabase'));
    mediaDirectory = await mkdtemp(path.join(tmpdir(), 'tocsin-media-'));
    server.dependencies = {
      database: await connectDatabase(getDatabaseUrl(databaseName), logger),
      clock: systemClock,
      mailer: server.mailer,
      pushGateway: server.pushGateway,
      mediaStorage: createDiskMediaStorage(mediaDirectory),
      logger,
      authSecret: 'test-secret-of-at-least-32-characters',
      publicUrl: 'http://tocsin.test',
      trustedProxyCount: 0,
    };
    const app = createApp(server.dependencies);
    runningServer = await startServer(app, server.dependencies, { port: 0, host: '127.0.0.1' });
    server.url = `http://127.0.0.1:${runningServer.port}`;
  });

  beforeEach(async () => {
    vi.setSystemTime(TEST_START);
    server.mailer.messages.length = 0;
    server.pushGateway.sends.length = 0;
    await server.dependencies.database.pool.query('DELETE FROM graphile_worker._private_jobs');
  });

  afterAll(async () => {
    await runningServer.stop();
    await server.dependencies.database.pool.end();
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true });
  });

  return server;
}
