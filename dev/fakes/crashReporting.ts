import type { CrashReportingServices } from '../../src/platform/crashReporting';

export type FakeCrashReportingServices = CrashReportingServices & { reportedErrors: unknown[] };

export function createFakeCrashReportingServices(): FakeCrashReportingServices {
  const reportedErrors: unknown[] = [];
  return {
    reportedErrors,
    reportError: error => void reportedErrors.push(error),
    setCrashReportUser: () => {},
  };
}
