import { CONTENT_TYPES } from '../../../src/constants/media';
import type { FileSource, PickedFile } from '../../../src/platform/media';
import { renderJpeg } from './photoCanvas';

function openFileDialog(source: FileSource, allowsMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.accept = source === 'documents' ? CONTENT_TYPES.pdf : 'image/*';
  if (source === 'camera') input.capture = 'environment';
  else input.multiple = allowsMultiple;

  // Safari can collect a detached input while its dialog is open.
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

function describeBlob(blob: Blob, name: string): PickedFile {
  return { uri: URL.createObjectURL(blob), name, contentType: blob.type, byteCount: blob.size };
}

/** Rejects for a file that is neither a PDF nor an image. */
async function prepareFile(file: File): Promise<PickedFile> {
  if (file.type === CONTENT_TYPES.pdf) return describeBlob(file, file.name);
  return describeBlob(await renderJpeg(file), file.name.replace(/(\.\w+)?$/, '.jpg'));
}

export async function pickFiles(source: FileSource, maxCount: number): Promise<PickedFile[]> {
  const files = await openFileDialog(source, maxCount > 1);
  return Promise.all(files.slice(0, maxCount).map(prepareFile));
}
