import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import type { Schemas } from './apiTypes';

type Problem = Omit<Schemas['Problem'], 'title'>;

/** A failed request. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly parameters: Problem['parameters'];

  constructor({ status, code, detail, parameters }: Problem) {
    super(detail);
    this.status = status;
    this.code = code;
    this.parameters = parameters;
  }
}

export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<Problem | undefined>(error)) return error;
  const problem = error.response?.data;
  if (problem?.code) return new ApiError(problem);
  return new ApiError({
    status: error.response?.status ?? 0,
    code: onlineManager.isOnline() ? 'server_unreachable' : 'connection_required',
    detail: error.message,
    parameters: {},
  });
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** True when the same request may succeed later. */
export function isTemporaryError(error: unknown): boolean {
  return ['server_unreachable', 'connection_required', 'internal_error', 'rate_limited'].some(
    code => hasErrorCode(error, code),
  );
}
