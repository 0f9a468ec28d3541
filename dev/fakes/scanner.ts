import { createElement } from 'react';
import { View } from 'react-native';
import type { CameraAccess, Scanner, ScannerServices } from '../../src/platform/scanner';

export interface FakeScannerServices extends ScannerServices {
  /** Scan with `fireEvent(screen.getByTestId('scanner'), 'code', text)`. */
  scanner: Scanner & { access: CameraAccess };
}

export function createFakeScannerServices(): FakeScannerServices {
  const scanner: FakeScannerServices['scanner'] = {
    access: 'granted',
    requestCameraAccess: async () => scanner.access,
    ScannerView: props => createElement(View, { testID: 'scanner', ...props }),
  };
  return { scanner };
}
