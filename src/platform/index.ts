import type { CoreServices } from './core';
import type { CrashReportingServices } from './crashReporting';
import type { MapServices } from './map';
import type { MediaServices } from './media';
import type { NotificationServices } from './notifications';
import type { OfflineServices } from './offline';
import type { ScannerServices } from './scanner';

/** Everything that differs between a phone, a browser and a test. */
export type PlatformServices = CoreServices &
  CrashReportingServices &
  MapServices &
  MediaServices &
  NotificationServices &
  OfflineServices &
  ScannerServices;

// Not a React context: the API client and background notification handlers run outside React.
let currentPlatform: PlatformServices | undefined;

export function setPlatform(platform: PlatformServices): void {
  currentPlatform = platform;
}

export function getPlatform(): PlatformServices {
  if (!currentPlatform) throw new Error('getPlatform was called before startApp');
  return currentPlatform;
}
