import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { createApp } from '../src/app.ts';
import { exitWithError } from '../src/config.ts';
import type { Dependencies } from '../src/context.ts';
import { connectDatabase } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { startWorker } from '../src/jobs/worker.ts';
import { createWebSocketPushGateway } from '../src/modules/alerts/pushGateway.ts';
import { jobHandlers } from '../src/modules/index.ts';
import { createDiskMediaStorage } from '../src/modules/media/mediaStorage.ts';
import { startServer } from '../src/server.ts';
import { systemClock } from '../src/time/clock.ts';
import { ensureDatabase, getDatabaseUrl } from './databases.ts';
import { seedDemoDepartment } from './demo/index.ts';
import { TEST_LOGINS } from './demo/testLogins.ts';
import { createDevRouter } from './devRouter.ts';
import { createFakeMailer } from './fakeMailer.ts';

const DATABASE_NAME = process.env.DEV_DATABASE_NAME ?? 'tocsin_dev';
const API_HOST = process.env.DEV_API_HOST ?? '127.0.0.1';
const API_PORT = Number(process.env.DEV_API_PORT ?? 3000);
const WEB_URL = `http://localhost:${process.env.DEV_WEB_PORT ?? 5173}`;

async function main(): Promise<void> {
  const logger = pino({ level: 'warn' });
  await ensureDatabase(DATABASE_NAME);
  const database = await connectDatabase(getDatabaseUrl(DATABASE_NAME), logger);
  await migrateDatabase(database, logger);

  const mailer = createFakeMailer();
  const dependencies: Dependencies = {
    database,
    clock: systemClock,
    mailer,
    pushGateway: createWebSocketPushGateway(database),
    mediaStorage: createDiskMediaStorage(fileURLToPath(new URL('../.media', import.meta.url))),
    logger,
    authSecret: 'development-secret-for-demo-data-only',
    publicUrl: WEB_URL,
    trustedProxyCount: 0,
  };
  await seedDemoDepartment(dependencies);
  startWorker(dependencies, jobHandlers);
  const app = createApp(dependencies).use('/dev', createDevRouter(dependencies, mailer));
  await startServer(app, dependencies, { port: API_PORT, host: API_HOST });

  console.log(`App      ${WEB_URL}`);
  console.log(`API      http://localhost:${API_PORT}/api`);
  console.log(`Mailbox  http://localhost:${API_PORT}/dev/mailbox`);
  console.log('Test logins:');
  for (const { role, email } of Object.values(TEST_LOGINS))
    console.log(`  ${role.padEnd(12)} ${email}`);
}

main().catch(exitWithError);
