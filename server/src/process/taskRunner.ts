import { fork, type ChildProcess } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { ApiError } from '../http/errors.ts';
import { createConcurrencyLimit } from './concurrencyLimit.ts';
import type { Task, TaskHandlers, TaskReply } from './serveTasks.ts';

const TASK_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 30_000;
const MAX_HEAP_MEGABYTES = 1536;
/** On a busy host, requests come before a document or an import. Only root may raise a priority. */
const CHILD_PRIORITY = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);

/** The child process was ended by a signal, as it is when a task exceeds its time or memory. */
export class TaskKilledError extends Error {}

type TaskRunner<Handlers extends TaskHandlers> = <Name extends keyof Handlers & string>(
  name: Name,
  input: Parameters<Handlers[Name]>[0],
) => Promise<Awaited<ReturnType<Handlers[Name]>>>;

interface TaskRunnerOptions {
  maxProcessCount?: number;
  timeoutMs?: number;
}

type Worker = (task: Task) => Promise<TaskReply>;

function startProcess(entryUrl: URL): ChildProcess {
  const child = fork(entryUrl, {
    serialization: 'advanced',
    execArgv: [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
  });
  if (child.pid) setPriority(child.pid, CHILD_PRIORITY);
  // It does not delay a shutdown, and exits by itself when the channel closes.
  child.unref();
  child.channel?.unref();
  return child;
}

function sendTask(child: ChildProcess, task: Task): Promise<TaskReply> {
  return new Promise<TaskReply>((resolve, reject) => {
    child.on('message', resolve);
    child.on('error', reject);
    child.on('exit', (code, signal) => {
      const message = `The child process exited with ${signal ?? code} during task ${task.name}`;
      reject(signal ? new TaskKilledError(message) : new Error(message));
    });
    child.send(task);
  }).finally(() => {
    for (const event of ['message', 'error', 'exit']) child.removeAllListeners(event);
  });
}

/** Owns one process, which outlives a task because tasks come in bursts and it is slow to start. */
function createWorker(entryUrl: URL, timeoutMs: number): Worker {
  let child: ChildProcess | undefined;
  let killTimer: NodeJS.Timeout | undefined;

  function scheduleKill(delayMs: number): void {
    clearTimeout(killTimer);
    killTimer = setTimeout(() => child?.kill('SIGKILL'), delayMs).unref();
  }

  return task => {
    if (!child?.connected || child.killed) child = startProcess(entryUrl);
    scheduleKill(timeoutMs);
    return sendTask(child, task).finally(() => scheduleKill(IDLE_TIMEOUT_MS));
  };
}

/** Runs each task in a child process whose entry point calls `serveTasks`. */
export function createTaskRunner<Handlers extends TaskHandlers>(
  entryUrl: URL,
  { maxProcessCount = 1, timeoutMs = TASK_TIMEOUT_MS }: TaskRunnerOptions = {},
): TaskRunner<Handlers> {
  const runWithinLimit = createConcurrencyLimit(maxProcessCount);
  const idleWorkers: Worker[] = [];

  function runTask(task: Task): Promise<TaskReply> {
    const worker = idleWorkers.pop() ?? createWorker(entryUrl, timeoutMs);
    return worker(task).finally(() => idleWorkers.push(worker));
  }

  return async <Result>(name: string, input: unknown): Promise<Result> => {
    const reply = await runWithinLimit(() => runTask({ name, input }));
    if ('result' in reply) return reply.result as Result;
    if ('error' in reply) throw reply.error;
    const { status, code, message, parameters } = reply.refusal;
    throw new ApiError(status, code, message, parameters);
  };
}
