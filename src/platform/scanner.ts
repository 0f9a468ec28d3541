import type { ComponentType } from 'react';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onCode(code: string): void;
  /** The camera could not start. */
  onError(): void;
}

export interface Scanner {
  requestCameraAccess(): Promise<CameraAccess>;
  /** Fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}

export interface ScannerServices {
  /** Null in a browser, which takes a typed or keyboard-scanner code. */
  scanner: Scanner | null;
}
