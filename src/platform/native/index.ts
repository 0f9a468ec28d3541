import type { PlatformServices } from '..';
import { coreServices } from './core';
import { crashReportingServices } from './crashReporting';
import { mapServices } from './map';
import { mediaServices } from './media';
import { notificationServices } from './notifications';
import { offlineServices } from './offline';
import { scannerServices } from './scanner';

export const nativePlatform: PlatformServices = {
  ...coreServices,
  ...crashReportingServices,
  ...mapServices,
  ...mediaServices,
  ...notificationServices,
  ...offlineServices,
  ...scannerServices,
};
