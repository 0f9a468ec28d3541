import { saveDocuments } from '@react-native-documents/picker';
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { saveFile, shareFile } from './fileSharing';
import { fileStorage } from './fileStorage';
import { PdfView } from './PdfView';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../../../dev/testing/blobUtilMock').createBlobUtilMock(),
);
jest.mock('@react-native-documents/picker', () => ({
  saveDocuments: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-permissions', () => ({}));

const FILE = {
  uri: 'file:///cache/a%20b.pdf',
  name: 'Heures 1/2.pdf',
  contentType: 'application/pdf',
};

beforeEach(() => {
  BlobUtil.contentsByPath.clear();
  BlobUtil.contentsByPath.set('/cache/a b.pdf', 'content');
});

async function startDownload() {
  const outcome = axios
    .get('/media/1', {
      baseURL: 'https://tocsin.test/api',
      params: { variant: 'thumbnail' },
      headers: { Authorization: 'Bearer token' },
      timeout: 1000,
      adapter: fileStorage.createDownloadAdapter('downloads/1.jpg'),
    })
    .catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, request: BlobUtil.requests.at(-1) };
}

describe('storage', () => {
  test('an imported file outlives the cache directory', async () => {
    await fileStorage.importFile(FILE.uri, 'uploads/1.pdf');
    await BlobUtil.fs.unlink('/cache');
    expect(await fileStorage.findFile('uploads/1.pdf')).toEqual({
      uri: 'file:///documents/files/uploads/1.pdf',
      byteCount: 7,
    });
  });

  test.each([
    ['/cache/photo.jpg', false],
    ['/storage/Pictures/photo.jpg', true],
  ])('after an import, %s still exists: %s', async (sourcePath, expected) => {
    BlobUtil.contentsByPath.set(sourcePath, 'content');
    await fileStorage.importFile(`file://${sourcePath}`, 'uploads/1.jpg');
    expect(await BlobUtil.fs.exists(sourcePath)).toBe(expected);
  });

  test('a move replaces an existing file', async () => {
    await fileStorage.importFile(FILE.uri, 'uploads/1.pdf');
    BlobUtil.contentsByPath.set('/documents/files/uploads/2.pdf', 'previous');
    await fileStorage.moveFile('uploads/1.pdf', 'uploads/2.pdf');
    expect(await fileStorage.findFile('uploads/1.pdf')).toBeUndefined();
  });
});

describe('download', () => {
  test('sends the query and the credentials', async () => {
    expect((await startDownload()).request).toMatchObject({
      url: 'https://tocsin.test/api/media/1?variant=thumbnail',
      headers: { Authorization: 'Bearer token' },
    });
  });

  test('stores a successful response', async () => {
    const { outcome, request } = await startDownload();
    request.respond(200, 'photo');
    await outcome;
    expect(await fileStorage.findFile('downloads/1.jpg')).toMatchObject({ byteCount: 5 });
  });

  test('reports a refusal instead of storing it', async () => {
    const { outcome, request } = await startDownload();
    request.respond(403, '{"code":"not_permitted"}');
    expect((await outcome).response.data).toEqual({ code: 'not_permitted' });
    expect(await fileStorage.findFile('downloads/1.jpg')).toBeUndefined();
  });

  test('reports a lost connection as a network error', async () => {
    const { outcome, request } = await startDownload();
    request.fail();
    expect((await outcome).code).toBe('ERR_NETWORK');
  });

  test('is cancelled at its timeout', async () => {
    const { outcome } = await startDownload();
    await jest.advanceTimersByTimeAsync(1000);
    expect((await outcome).code).toBe('ERR_NETWORK');
  });
});

describe('saving and sharing', () => {
  test('a shared file is a copy under a valid form of its name', async () => {
    await shareFile(FILE);
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'file:///cache/shared/Heures%201-2.pdf' }),
    );
  });

  test('the shared copy can be deleted', async () => {
    await shareFile(FILE);
    await fileStorage.deleteSharedCopy();
    expect(await BlobUtil.fs.exists('/cache/shared')).toBe(false);
  });

  test('a completed save resolves to true', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://downloads/1', error: null }]);
    expect(await saveFile(FILE)).toBe(true);
  });

  test('a cancelled save resolves to false', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await saveFile(FILE)).toBe(false);
  });

  test('a refused write rejects', async () => {
    saveDocuments.mockResolvedValue([{ error: 'Permission denied' }]);
    await expect(saveFile(FILE)).rejects.toThrow('Permission denied');
  });
});

test('a PDF opens in the view that can render it on this platform', () => {
  render(<PdfView uri={FILE.uri} onError={jest.fn()} />);
  expect(screen.root.type).toBe(Platform.OS === 'android' ? 'Pdf' : 'WebView');
});
