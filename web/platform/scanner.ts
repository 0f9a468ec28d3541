import type { ScannerServices } from '../../src/platform/scanner';

export const scannerServices: ScannerServices = { scanner: null };
