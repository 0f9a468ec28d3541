import { createFakeCoreServices, type FakeCoreServices } from './core';
import {
  createFakeCrashReportingServices,
  type FakeCrashReportingServices,
} from './crashReporting';
import { createFakeMapServices, type FakeMapServices } from './map';
import { createFakeMediaServices, type FakeMediaServices } from './media';
import { createFakeNotificationServices, type FakeNotificationServices } from './notifications';
import { createFakeOfflineServices, type FakeOfflineServices } from './offline';
import { createFakeScannerServices, type FakeScannerServices } from './scanner';

/** PlatformServices, plus the controls that tests use to play the device's part. */
export type FakePlatform = FakeCoreServices &
  FakeCrashReportingServices &
  FakeMapServices &
  FakeMediaServices &
  FakeNotificationServices &
  FakeOfflineServices &
  FakeScannerServices;

export function createFakePlatform(): FakePlatform {
  return {
    ...createFakeCoreServices(),
    ...createFakeCrashReportingServices(),
    ...createFakeMapServices(),
    ...createFakeMediaServices(),
    ...createFakeNotificationServices(),
    ...createFakeOfflineServices(),
    ...createFakeScannerServices(),
  };
}
