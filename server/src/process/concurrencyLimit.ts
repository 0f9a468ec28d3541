type TaskRunner = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs at most `maxConcurrency` tasks at a time, and the others in arrival order. */
export function createConcurrencyLimit(maxConcurrency: number): TaskRunner {
  const queue: (() => void)[] = [];
  let taskCount = 0;

  return async task => {
    taskCount += 1;
    if (taskCount > maxConcurrency) await new Promise<void>(resolve => queue.push(resolve));
    try {
      return await task();
    } finally {
      taskCount -= 1;
      queue.shift()?.();
    }
  };
}
