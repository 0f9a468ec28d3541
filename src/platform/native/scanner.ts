import type { ScannerServices } from '../scanner';
import { requestCameraAccess } from './cameraAccess';
import { ScannerView } from './ScannerView';

export const scannerServices: ScannerServices = { scanner: { requestCameraAccess, ScannerView } };
