import { parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../context.ts';
import type { JobHandler } from './job.ts';
import { createWorkerLogger } from './workerLogger.ts';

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
        (payload: unknown) => handler.run(dependencies, payload),
      ]),
    ),
  };
}

export function startWorker(dependencies: Dependencies, handlers: JobHandler[]): Promise<Runner> {
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    ...createWorkerOptions(dependencies, handlers),
    concurrency: 4,
    pollInterval: 1000,
    parsedCronItems: parseCronItems(cronItems),
  });
}
