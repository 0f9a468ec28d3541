import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { scannerServices } from './scanner';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-camera-kit', () => ({ Camera: 'Camera', CameraType: { Back: 'back' } }));

const { requestCameraAccess, ScannerView } = scannerServices.scanner;

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('the system status %s gives access %s', async (status, expectedAccess) => {
  request.mockResolvedValue(status);
  expect(await requestCameraAccess()).toBe(expectedAccess);
});

test("the platform's own camera permission is requested", async () => {
  await requestCameraAccess();
  expect(request).toHaveBeenLastCalledWith(`${Platform.OS}.permission.CAMERA`);
});

test('a code in view is reported as text', () => {
  const onCode = jest.fn();
  render(<ScannerView isTorchOn={false} onCode={onCode} onError={jest.fn()} />);
  fireEvent(screen.root, 'readCode', {
    nativeEvent: { codeStringValue: 'SP-2019', codeFormat: 'code-128' },
  });
  expect(onCode).toHaveBeenCalledWith('SP-2019');
});
