import { ApiError } from '../apiError';
import { getErrorMessage } from '../errorMessage';
import type { Refusal } from './queueEntry';

export function getRefusalMessage(refusal: Refusal): string {
  return getErrorMessage(new ApiError({ ...refusal, detail: refusal.code }));
}
