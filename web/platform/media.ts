import type { LocalFile, MediaServices } from '../../src/platform/media';
import { createLazyView } from './lazyView';
import { dictation } from './media/dictation';
import { pickFiles, pickUploadFile } from './media/filePicker';
import { fileStorage } from './media/fileStorage';
import { exportDrawing } from './media/photoCanvas';
import { PhotoView } from './media/PhotoView';

async function saveFile({ uri, name }: LocalFile): Promise<boolean> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
  return true;
}

export const mediaServices: MediaServices = {
  fileStorage,
  dictation,
  // Desktop browsers do not implement the attribute that opens the camera.
  hasCamera: 'capture' in HTMLInputElement.prototype,
  pickFiles,
  pickUploadFile,
  exportDrawing,
  saveFile,
  shareFile: null,
  PhotoView,
  PdfView: createLazyView('PdfView', () => import('./media/PdfView')),
};
