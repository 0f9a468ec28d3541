import { ApiError } from '../http/errors.ts';

/** Each input and result must be serializable with the structured clone algorithm. */
export type TaskHandlers = Record<string, (input: never) => unknown>;

export interface Task {
  name: string;
  input: unknown;
}

export type TaskReply =
  | { result: unknown }
  | { refusal: Pick<ApiError, 'status' | 'code' | 'message' | 'parameters'> }
  | { error: unknown };

async function handleTask(handlers: TaskHandlers, { name, input }: Task): Promise<TaskReply> {
  try {
    return { result: await handlers[name]?.(input as never) };
  } catch (error) {
    if (!(error instanceof ApiError)) return { error };
    const { status, code, message, parameters } = error;
    return { refusal: { status, code, message, parameters } };
  }
}

/** Answers the tasks of `createTaskRunner`. Call it from the child process's entry point. */
export function serveTasks(handlers: TaskHandlers): void {
  process.on('message', (task: Task) => {
    void handleTask(handlers, task).then(reply => process.send?.(reply));
  });
}
