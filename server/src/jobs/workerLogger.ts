import { Logger as WorkerLogger } from 'graphile-worker';
import type { Level, Logger } from 'pino';

const LEVELS: Record<string, Level> = { error: 'error', warning: 'warn' };

/** Forwards messages only: graphile-worker's metadata holds job payloads. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[LEVELS[level] ?? 'debug'](message));
}
