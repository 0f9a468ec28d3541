import { captureException, init, setUser } from '@sentry/react-native';
import { sentryDsn } from '../../../app.json';
import { version } from '../../../package.json';
import type { CrashReportingServices } from '../crashReporting';
import { SENTRY_PRIVACY_OPTIONS } from '../sentryOptions';

// Without init, the SDK's functions do nothing.
if (sentryDsn) {
  init({
    ...SENTRY_PRIVACY_OPTIONS,
    dsn: sentryDsn,
    release: version,
    // The native SDKs describe the device, and their reports do not pass through beforeSend.
    enableNative: false,
    enableAutoSessionTracking: false,
  });
}

export const crashReportingServices: CrashReportingServices = {
  reportError: error => void captureException(error),
  setCrashReportUser: id => setUser(id ? { id } : null),
};
