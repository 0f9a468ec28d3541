export interface CrashReportingServices {
  reportError(error: unknown): void;
  /** `id` is opaque, and undefined when nobody is signed in. */
  setCrashReportUser(id: string | undefined): void;
}
