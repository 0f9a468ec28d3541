import { sentryDsn } from '../../app.json';
import type { CrashReportingServices } from '../../src/platform/crashReporting';

const sentry = sentryDsn ? import('./sentry') : undefined;

export const crashReportingServices: CrashReportingServices = {
  // Sentry listens to the window's error events.
  reportError: error => window.reportError(error),
  setCrashReportUser: id => void sentry?.then(({ setUser }) => setUser(id ? { id } : null)),
};
