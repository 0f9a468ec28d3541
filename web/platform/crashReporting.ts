import type { CrashReportingServices } from '../../src/platform/crashReporting';

export const crashReportingServices: CrashReportingServices = {
  reportError: error => window.reportError(error),
};
