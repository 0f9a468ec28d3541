import { getPlatform } from '../../platform';
import { ApiError } from '../apiError';

/** For work that the user did not start, and that runs again on the next connection. */
export function reportUnexpectedError(error: unknown): void {
  if (!(error instanceof ApiError)) getPlatform().reportError(error);
}
