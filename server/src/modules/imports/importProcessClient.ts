import path from 'node:path';
import { ApiError } from '../../http/errors.ts';
import { createTaskRunner, TaskKilledError } from '../../process/taskRunner.ts';
import type { ImportTasks } from './importProcess.ts';

/** A waiting request holds a database connection, so half of the pool stays free for others. */
const MAX_PENDING_TASK_COUNT = 8;

const runTask = createTaskRunner<ImportTasks>(
  new URL(`importProcess${path.extname(import.meta.url)}`, import.meta.url),
);
let pendingTaskCount = 0;

function convertTaskError(error: unknown): never {
  if (!(error instanceof TaskKilledError)) throw error;
  throw new ApiError(413, 'import_file_too_complex', error.message);
}

export const runImportTask: typeof runTask = (name, input) => {
  if (pendingTaskCount >= MAX_PENDING_TASK_COUNT) {
    throw new ApiError(429, 'import_queue_full', `${pendingTaskCount} import tasks are pending`);
  }
  pendingTaskCount += 1;
  return runTask(name, input)
    .catch(convertTaskError)
    .finally(() => {
      pendingTaskCount -= 1;
    });
};
