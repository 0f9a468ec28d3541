import { fork } from 'node:child_process';
import path from 'node:path';
import { createConcurrencyLimit } from '../process/concurrencyLimit.ts';
import type { PdfDocument, RenderResult } from './document.ts';

const MAX_PROCESS_COUNT = 2;
const RENDER_TIMEOUT_MS = 60_000;
const RENDER_PROCESS_URL = new URL(
  `renderProcess${path.extname(import.meta.url)}`,
  import.meta.url,
);

const runWithinLimit = createConcurrencyLimit(MAX_PROCESS_COUNT);

function renderInChildProcess(document: PdfDocument, timeoutMs: number): Promise<Buffer> {
  const child = fork(RENDER_PROCESS_URL, {
    serialization: 'advanced',
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
  });
  return new Promise<Buffer>((resolve, reject) => {
    child.on('error', reject);
    child.once('exit', (code, signal) =>
      reject(new Error(`The PDF process exited with ${signal ?? code} (timeout ${timeoutMs} ms)`)),
    );
    child.once('message', (result: RenderResult) =>
      'pdf' in result ? resolve(result.pdf) : reject(new Error(result.errorMessage)),
    );
    child.send(document);
  }).finally(() => child.kill('SIGKILL'));
}

/** Renders in a child process, since a long document takes seconds and hundreds of megabytes. */
export function renderPdf(document: PdfDocument, timeoutMs = RENDER_TIMEOUT_MS): Promise<Buffer> {
  return runWithinLimit(() => renderInChildProcess(document, timeoutMs));
}
