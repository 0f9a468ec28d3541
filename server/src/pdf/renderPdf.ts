import path from 'node:path';
import { createTaskRunner } from '../process/taskRunner.ts';
import type { PdfDocument } from './document.ts';
import type { PdfTasks } from './renderProcess.ts';

const runTask = createTaskRunner<PdfTasks>(
  new URL(`renderProcess${path.extname(import.meta.url)}`, import.meta.url),
  { maxProcessCount: 2 },
);

/** Renders in a child process, since a long document takes seconds and hundreds of megabytes. */
export function renderPdf(document: PdfDocument): Promise<Buffer> {
  return runTask('renderDocument', document);
}
