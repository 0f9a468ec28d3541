import { captureRef } from 'react-native-view-shot';
import { PHOTO_LIMITS } from '../../constants/media';
import type { MediaServices } from '../media';
import { dictation } from './media/dictation';
import { pickFiles, pickUploadFile } from './media/filePicker';
import { saveFile, shareFile } from './media/fileSharing';
import { fileStorage } from './media/fileStorage';
import { PdfView } from './media/PdfView';
import { PhotoView } from './media/PhotoView';

export const mediaServices: MediaServices = {
  fileStorage,
  dictation,
  hasCamera: true,
  pickFiles,
  pickUploadFile,
  exportDrawing: (_drawing, view) =>
    captureRef(view, { format: 'jpg', quality: PHOTO_LIMITS.quality }),
  saveFile,
  shareFile,
  PhotoView,
  PdfView,
};
