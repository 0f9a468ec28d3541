import type { ScannerServices } from '../../src/platform/scanner';

export type FakeScannerServices = ScannerServices;

export function createFakeScannerServices(): FakeScannerServices {
  return {};
}
