import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { pino, type Logger } from 'pino';
import { createApp } from './app.ts';
import { exitWithError, parseConfig, type Config } from './config.ts';
import type { Dependencies } from './context.ts';
import { connectDatabase } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { handleError } from './http/errorHandler.ts';
import { createWebAppRouter } from './http/webApp.ts';
import { startWorker } from './jobs/worker.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { createWebSocketPushGateway } from './modules/alerts/pushGateway.ts';
import { jobHandlers } from './modules/index.ts';
import { createDiskMediaStorage } from './modules/media/mediaStorage.ts';
import { startServer } from './server.ts';
import { systemClock } from './time/clock.ts';

const WEB_DIRECTORY = fileURLToPath(new URL('../../web/dist', import.meta.url));

const REQUEST_CONNECTION_COUNT = 10;
/** One for each of the four concurrent jobs, one that listens for new jobs, and one for short queries. */
const JOB_CONNECTION_COUNT = 6;

async function createDependencies(
  config: Config,
  logger: Logger,
  maxConnectionCount: number,
): Promise<Dependencies> {
  const database = await connectDatabase(config.DATABASE_URL, logger, maxConnectionCount);
  return {
    database,
    clock: systemClock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pushGateway: createWebSocketPushGateway(database),
    mediaStorage: createDiskMediaStorage(config.MEDIA_DIRECTORY),
    logger,
    authSecret: config.AUTH_SECRET,
    publicUrl: config.PUBLIC_URL,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    isDepartmentCreationClosed: config.DEPARTMENT_CREATION === 'closed',
    sentryDsn: config.SENTRY_DSN,
  };
}

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = pino();
  const dependencies = await createDependencies(config, logger, REQUEST_CONNECTION_COUNT);
  // With their own pool, jobs do not take the connections that hold the requests' cached plans.
  const jobDependencies = await createDependencies(config, logger, JOB_CONNECTION_COUNT);
  await migrateDatabase(dependencies.database, logger);

  const app = createApp(dependencies).use(createWebAppRouter(WEB_DIRECTORY), handleError);
  const worker = startWorker(jobDependencies, jobHandlers);
  const server = await startServer(app, dependencies, {
    port: config.PORT,
    host: config.LISTEN_HOST,
  });
  logger.info({ port: server.port }, 'Server listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await Promise.all([server.stop(), worker.stop()]);
  await Promise.all([dependencies.database.pool.end(), jobDependencies.database.pool.end()]);
}

main().catch(exitWithError);
