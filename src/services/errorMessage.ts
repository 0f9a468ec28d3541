import { i18n } from '../i18n';
import { fr } from '../i18n/fr';
import { ApiError } from './apiError';

/** Translates an error code, which any area's messages may define under `errors`. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18n.t('common.errors.internal_error');
  if (!(error instanceof ApiError)) return defaultValue;
  const keys = Object.keys(fr).map(area => `${area}.errors.${error.code}`);
  return i18n.t(keys, { defaultValue, replace: error.parameters });
}
