import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import type { Dependencies } from '../context.ts';
import { redactError } from '../redactError.ts';
import type { JobHandler } from './job.ts';
import { startLockRecovery } from './lockRecovery.ts';
import { createWorkerLogger } from './workerLogger.ts';

const RESTART_DELAY_MS = 1000;

export function createWorkerOptions(
  dependencies: Dependencies,
  handlers: JobHandler[],
): RunnerOptions {
  return {
    pgPool: dependencies.database.pool,
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
    useNodeTime: true,
    taskList: Object.fromEntries(
      handlers.map(handler => [
        handler.name,
        (payload: unknown) =>
          handler.run(dependencies, payload).catch((error: unknown) => {
            throw redactError(error);
          }),
      ]),
    ),
  };
}

function startRunner(
  dependencies: Dependencies,
  handlers: JobHandler[],
  events: WorkerEvents,
): Promise<Runner> {
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    ...createWorkerOptions(dependencies, handlers),
    concurrency: 4,
    pollInterval: 1000,
    parsedCronItems: parseCronItems(cronItems),
    events,
    // Without batching, a connection lost while a job is being released is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs jobs until `stop`, which resolves once the running jobs have finished. */
export function startWorker(
  dependencies: Dependencies,
  handlers: JobHandler[],
): { stop(): Promise<void> } {
  const events: WorkerEvents = new EventEmitter();
  const lockRecovery = startLockRecovery(dependencies, events);
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  // graphile-worker stops its runner when it cannot record a job's outcome.
  async function runUntilStopped(): Promise<void> {
    while (!stopController.signal.aborted) {
      try {
        const runner = await startRunner(dependencies, handlers, events);
        await Promise.race([runner.promise, stopRequest.then(() => runner.stop())]);
      } catch (error) {
        dependencies.logger.warn({ reason: redactError(error).message }, 'Job runner failed');
        await sleep(RESTART_DELAY_MS);
      }
    }
  }

  const completion = runUntilStopped().then(() => lockRecovery.stop());
  return {
    stop: () => {
      stopController.abort();
      return completion;
    },
  };
}
