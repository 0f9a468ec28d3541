export type ScannerServices = object;
