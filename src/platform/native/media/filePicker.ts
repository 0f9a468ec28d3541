import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { CONTENT_TYPES, PHOTO_LIMITS } from '../../../constants/media';
import type { FileSource, PickedFile, PickerResult } from '../../media';
import { waitForModalDismissal } from '../../modalDismissal';
import { requestCameraAccess } from '../cameraAccess';

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PHOTO_LIMITS.maxSide,
  maxHeight: PHOTO_LIMITS.maxSide,
  quality: PHOTO_LIMITS.quality,
  // Converts HEIC, which the server cannot decode, to JPEG.
  assetRepresentationMode: 'compatible',
};

export function ignoreCancellation(error: unknown): never[] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
  throw error;
}

function convertResponse({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): PickerResult {
  if (errorCode === 'permission') return 'denied';
  if (errorCode === 'camera_unavailable') return 'unavailable';
  if (errorCode) throw new Error(`The image picker failed: ${errorMessage}`);
  return assets.flatMap(({ uri, fileSize = 0, type = CONTENT_TYPES.jpeg }) =>
    uri ? { uri, name: 'photo.jpg', contentType: type, byteCount: fileSize } : [],
  );
}

async function takePhoto(): Promise<PickerResult> {
  const access = await requestCameraAccess();
  return access === 'granted' ? convertResponse(await launchCamera(PHOTO_OPTIONS)) : access;
}

async function pickPhotos(maxCount: number): Promise<PickerResult> {
  const response = await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: maxCount });
  // On iOS the response can arrive while the picker is still closing.
  await waitForModalDismissal('photoPicker');
  return convertResponse(response);
}

/** Android gives a `content://` URI, which may stand for a file in a cloud drive. */
async function copyDocument({ uri, name, size }: DocumentPickerResponse): Promise<PickedFile> {
  const fileName = 'document.pdf';
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  return {
    uri: copy.localUri,
    name: name ?? fileName,
    contentType: CONTENT_TYPES.pdf,
    byteCount: size ?? 0,
  };
}

/** The system's photo and document pickers need no permission. */
export async function pickFiles(source: FileSource, maxCount: number): Promise<PickerResult> {
  if (source === 'camera') return takePhoto();
  if (source === 'library') return pickPhotos(maxCount);
  const options = { type: types.pdf, allowMultiSelection: maxCount > 1 };
  const documents: DocumentPickerResponse[] = await pick(options).catch(ignoreCancellation);
  return Promise.all(documents.slice(0, maxCount).map(copyDocument));
}

/** Any file can be picked: Android reports no consistent media type for CSV, GeoJSON or KML. */
export async function pickUploadFile(): Promise<FormData | undefined> {
  const [document] = await pick().catch(ignoreCancellation);
  if (!document) return undefined;
  const body = new FormData();
  if (document.name) body.append('fileName', document.name);
  body.append('file', { uri: document.uri, name: 'upload', type: 'application/octet-stream' });
  return body;
}
