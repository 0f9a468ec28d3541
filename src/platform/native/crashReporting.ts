import { captureException } from '@sentry/react-native';
import type { CrashReportingServices } from '../crashReporting';

export const crashReportingServices: CrashReportingServices = { reportError: captureException };
