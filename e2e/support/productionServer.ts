import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseUrl,
  silentLogger,
} from '../../server/dev/databases.ts';
import { connectDatabase } from '../../server/src/db/database.ts';
import { startMailServer } from './mailServer.ts';

const ENTRY_POINT = fileURLToPath(new URL('../../server/dist/main.js', import.meta.url));
const ERROR_LOG_LEVEL = '"level":50';

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

async function startServerProcess(environment, port) {
  const url = `http://localhost:${port}`;
  const serverProcess = spawn(process.execPath, [ENTRY_POINT], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, ...environment, PORT: String(port) },
  });
  const exit = once(serverProcess, 'exit');
  createInterface(serverProcess.stdout).on('line', line => {
    if (line.includes(ERROR_LOG_LEVEL)) console.error(line);
  });
  await expect(() => fetch(`${url}/api/health/ready`)).toPass({
    intervals: [100],
    timeout: 60_000,
  });

  function stopProcess(signal = 'SIGTERM') {
    serverProcess.kill(signal);
    return exit;
  }
  return { url, pid: serverProcess.pid, stop: stopProcess };
}

/** Runs the production build, as `npm start` does, on its own database, port and SMTP server. */
export async function startProductionServer(extraEnvironment = {}) {
  const databaseName = await createTemporaryDatabase();
  const database = await connectDatabase(getDatabaseUrl(databaseName), silentLogger);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'tocsin-media-'));
  const mail = await startMailServer();
  const authSecret = randomUUID();
  const publicPort = await findFreePort();
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: mail.url,
    MAIL_FROM: 'tocsin@tocsin.test',
    PUBLIC_URL: `http://localhost:${publicPort}`,
    AUTH_SECRET: authSecret,
    MEDIA_DIRECTORY: mediaDirectory,
    ...extraEnvironment,
  };
  const processes = [];

  /** Starts one more process on the same database. */
  async function startProcess(port?) {
    const serverProcess = await startServerProcess(environment, port ?? (await findFreePort()));
    processes.push(serverProcess);
    return serverProcess;
  }

  async function stopServer() {
    await Promise.all(processes.map(serverProcess => serverProcess.stop()));
    await Promise.all([mail.stop(), database.pool.end(), rm(mediaDirectory, { recursive: true })]);
    await dropDatabase(databaseName);
  }

  const { url, pid } = await startProcess(publicPort);
  return {
    url,
    pid,
    authSecret,
    mail,
    database,
    mediaDirectory,
    processes,
    startProcess,
    stop: stopServer,
  };
}
