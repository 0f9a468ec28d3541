import type { ScannerServices } from '../scanner';

export const scannerServices: ScannerServices = {};
