import { captureException, init, setUser } from '@sentry/react-native';
import { sentryDsn } from '../../../app.json';
import type { CrashReportingServices } from '../crashReporting';
import { SENTRY_PRIVACY_OPTIONS } from '../sentryOptions';

// Without init, the SDK's functions do nothing.
if (sentryDsn) {
  init({
    ...SENTRY_PRIVACY_OPTIONS,
    dsn: sentryDsn,
    enableAutoSessionTracking: false,
    enableAppHangTracking: false,
  });
}

export const crashReportingServices: CrashReportingServices = {
  reportError: error => void captureException(error),
  setCrashReportUser: id => setUser(id ? { id } : null),
};
