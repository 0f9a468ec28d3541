import { CancelledError } from '@tanstack/react-query';
import { getPlatform } from '../platform';
import { useSessionStore } from '../store/sessionStore';
import { ApiError } from './apiError';

export function startCrashReporting(): void {
  useSessionStore.subscribe(({ account }) => getPlatform().setCrashReportUser(account?.id));
}

/** For work that the user did not start, and that runs again on the next connection. */
export function reportUnexpectedError(error: unknown): void {
  const isExpected = error instanceof ApiError || error instanceof CancelledError;
  if (!isExpected) getPlatform().reportError(error);
}
