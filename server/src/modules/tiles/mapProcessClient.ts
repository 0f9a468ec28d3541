import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import type { Tile } from '../../geo/mercator.ts';
import { ApiError } from '../../http/errors.ts';
import { createConcurrencyLimit } from '../../pdf/concurrencyLimit.ts';
import type { MapTask, MapTaskReply } from './mapProcess.ts';
import type { RoadImport } from './roadImport.ts';

const TASK_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 30_000;
const PROCESS_URL = new URL(`mapProcess${path.extname(import.meta.url)}`, import.meta.url);

const runExclusively = createConcurrencyLimit(1);
let mapProcess: ChildProcess | undefined;
let killTimer: NodeJS.Timeout | undefined;

/** The process outlives a task, because tiles are requested in bursts and it is slow to start. */
function getMapProcess(): ChildProcess {
  if (mapProcess?.connected && !mapProcess.killed) return mapProcess;
  mapProcess = fork(PROCESS_URL, { serialization: 'advanced' });
  // It does not delay a shutdown, and exits by itself when the channel closes.
  mapProcess.unref();
  mapProcess.channel?.unref();
  return mapProcess;
}

function scheduleKill(child: ChildProcess, delayMs: number): void {
  clearTimeout(killTimer);
  killTimer = setTimeout(() => child.kill('SIGKILL'), delayMs).unref();
}

function sendTask<Result>(task: MapTask): Promise<MapTaskReply<Result>> {
  const child = getMapProcess();
  scheduleKill(child, TASK_TIMEOUT_MS);
  return new Promise<MapTaskReply<Result>>((resolve, reject) => {
    child.on('message', resolve);
    child.on('error', reject);
    child.on('exit', (code, signal) =>
      reject(new Error(`The map process exited with ${signal ?? code} during a ${task.type} task`)),
    );
    child.send(task);
  }).finally(() => {
    for (const event of ['message', 'error', 'exit']) child.removeAllListeners(event);
    scheduleKill(child, IDLE_TIMEOUT_MS);
  });
}

async function runTask<Result>(task: MapTask): Promise<Result> {
  const reply = await runExclusively(() => sendTask<Result>(task));
  if ('result' in reply) return reply.result;
  const { status, code, message, parameters } = reply.refusal;
  throw new ApiError(status, code, message, parameters);
}

export function convertRoadFileInChildProcess(content: Uint8Array): Promise<RoadImport> {
  return runTask({ type: 'convert', content });
}

export function renderTileInChildProcess(roadsJson: string, tile: Tile): Promise<Buffer> {
  return runTask({ type: 'render', roadsJson, tile });
}
