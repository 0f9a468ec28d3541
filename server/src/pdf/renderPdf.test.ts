import { setImmediate } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { readPdfPages } from '../../test/exportReaders.ts';
import { createConcurrencyLimit } from '../process/concurrencyLimit.ts';
import { createTaskRunner } from '../process/taskRunner.ts';
import { renderPdf } from './renderPdf.ts';

describe('renderPdf', () => {
  test('numbers the pages in the footer', async () => {
    const pdf = await renderPdf({
      content: ['Un', { text: 'Deux', pageBreak: 'before' }],
      pageFooter: { text: 'SSI', pageNumberTemplate: 'Page {page} de {pageCount}' },
    });
    expect(await readPdfPages(pdf)).toEqual([
      expect.stringContaining('Page 1 de 2'),
      expect.stringContaining('Page 2 de 2'),
    ]);
  });

  test('refuses an image given as a file path', async () => {
    await expect(renderPdf({ content: [{ image: import.meta.filename }] })).rejects.toThrow(
      'denied by resource access policy',
    );
  });
});

test('a task runner stops a process that exceeds timeoutMs', async () => {
  const runTask = createTaskRunner(new URL('renderProcess.ts', import.meta.url), { timeoutMs: 1 });

  await expect(runTask('renderDocument', { content: ['Un'] })).rejects.toThrow(
    'exited with SIGKILL',
  );
});

describe('createConcurrencyLimit', () => {
  test('runs at most maxConcurrency tasks at a time', async () => {
    const runTask = createConcurrencyLimit(2);
    let runningCount = 0;
    const countRunningTasks = async () => {
      runningCount += 1;
      await setImmediate();
      return runningCount--;
    };
    const counts = await Promise.all(Array.from({ length: 6 }, () => runTask(countRunningTasks)));
    expect(Math.max(...counts)).toBe(2);
  });

  test('continues after a task fails', async () => {
    const runTask = createConcurrencyLimit(1);
    const results = await Promise.allSettled([
      runTask(() => Promise.reject(new Error('failure'))),
      runTask(async () => 'done'),
    ]);
    expect(results).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
  });
});
