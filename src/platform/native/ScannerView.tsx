import { Suspense, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CameraType } from 'react-native-camera-kit';
import type { ScannerViewProps } from '../scanner';

const SCAN_INTERVAL_MS = 1000;

export function ScannerView({ isTorchOn, onCode, onError }: ScannerViewProps): ReactNode {
  // The library exports Camera as a lazy component.
  return (
    <Suspense>
      <Camera
        style={StyleSheet.absoluteFill}
        cameraType={CameraType.Back}
        resizeMode="cover"
        torchMode={isTorchOn ? 'on' : 'off'}
        scanBarcode
        scanThrottleDelay={SCAN_INTERVAL_MS}
        onReadCode={event => onCode(event.nativeEvent.codeStringValue)}
        onError={onError}
      />
    </Suspense>
  );
}
