import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { CameraAccess } from '../scanner';

export async function requestCameraAccess(): Promise<CameraAccess> {
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (status === RESULTS.UNAVAILABLE) return 'unavailable';
  return status === RESULTS.GRANTED ? 'granted' : 'denied';
}
