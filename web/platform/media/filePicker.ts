import { CONTENT_TYPES } from '../../../src/constants/media';
import type { FileSource, PickedFile } from '../../../src/platform/media';
import { openFileDialog } from '../fileDialog';
import { renderJpeg } from './photoCanvas';

function describeBlob(blob: Blob, name: string): PickedFile {
  return { uri: URL.createObjectURL(blob), name, contentType: blob.type, byteCount: blob.size };
}

/** Rejects for a file that is neither a PDF nor an image. */
async function prepareFile(file: File): Promise<PickedFile> {
  if (file.type === CONTENT_TYPES.pdf) return describeBlob(file, file.name);
  return describeBlob(await renderJpeg(file), file.name.replace(/(\.\w+)?$/, '.jpg'));
}

export async function pickFiles(source: FileSource, maxCount: number): Promise<PickedFile[]> {
  const files = await openFileDialog({
    accept: source === 'documents' ? CONTENT_TYPES.pdf : 'image/*',
    ...(source === 'camera' ? { capture: 'environment' } : { multiple: maxCount > 1 }),
  });
  return Promise.all(files.slice(0, maxCount).map(prepareFile));
}

export async function pickUploadFile(extensions: string[]): Promise<FormData | undefined> {
  const [file] = await openFileDialog({ accept: extensions.join() });
  if (!file) return undefined;
  const body = new FormData();
  body.append('fileName', file.name);
  body.append('file', file);
  return body;
}
