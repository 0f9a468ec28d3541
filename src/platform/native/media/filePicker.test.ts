import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { pickFiles, pickUploadFile } from './filePicker';

jest.unmock('../../modalDismissal');
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { pdf: 'application/pdf' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const ASSET = { uri: 'file:///cache/1.jpg', type: 'image/jpeg', fileSize: 900 };

async function pickFromLibrary(maxCount) {
  const result = pickFiles('library', maxCount);
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => jest.clearAllMocks());

test('a granted camera returns its photo', async () => {
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ assets: [ASSET] });
  expect(await pickFiles('camera', 1)).toMatchObject([{ uri: ASSET.uri, byteCount: 900 }]);
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('a %s camera permission gives %s without opening the camera', async (status, expected) => {
  request.mockResolvedValue(status);
  expect(await pickFiles('camera', 1)).toBe(expected);
  expect(launchCamera).not.toHaveBeenCalled();
});

test('a device without a camera is reported as unavailable', async () => {
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
  expect(await pickFiles('camera', 1)).toBe('unavailable');
});

test('the photo library opens without a permission request', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET, ASSET] });
  expect(await pickFromLibrary(2)).toHaveLength(2);
  expect(request).not.toHaveBeenCalled();
});

test('only iOS waits for the photo picker to close before returning its photos', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
  const onResult = jest.fn();
  void pickFiles('library', 1).then(onResult);
  await jest.advanceTimersByTimeAsync(0);
  expect(onResult).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

test('a cancelled photo picker returns no file', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await pickFromLibrary(1)).toEqual([]);
});

test('a document is returned as a local copy with its name', async () => {
  pick.mockResolvedValue([{ uri: 'content://drive/7', name: 'Plan.pdf', size: 5000 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/document.pdf' }]);
  expect(await pickFiles('documents', 1)).toEqual([
    {
      uri: 'file:///cache/document.pdf',
      name: 'Plan.pdf',
      contentType: 'application/pdf',
      byteCount: 5000,
    },
  ]);
});

test('a cancelled document picker returns no file', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickFiles('documents', 1)).toEqual([]);
});

test("an upload body carries the picked file's name", async () => {
  pick.mockResolvedValue([{ uri: 'content://drive/8', name: 'Bâtiments.csv' }]);
  expect((await pickUploadFile()).getAll('fileName')).toEqual(['Bâtiments.csv']);
});

test('a cancelled upload picker returns no body', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickUploadFile()).toBeUndefined();
});
