export interface CrashReportingServices {
  reportError(error: unknown): void;
}
