import { createElement, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import { CONTENT_TYPES } from '../../src/constants/media';
import type {
  FileSource,
  LocalFile,
  MediaServices,
  PhotoViewProps,
  PickedFile,
  PickerResult,
} from '../../src/platform/media';
import { createFakeDictation, type FakeDictation } from './dictation';
import { createFakeFileStorage, type FakeFileStorage } from './fileStorage';

export interface FakeMediaServices extends MediaServices {
  fileStorage: FakeFileStorage;
  dictation: FakeDictation;
  /** What each picker returns. By default, one file. */
  pickerResults: Record<FileSource, PickerResult>;
  savedFiles: LocalFile[];
  sharedFiles: LocalFile[];
}

function buildPickedFile(name: string, contentType: string): PickedFile {
  return { uri: `file:///picker/${name}`, name, contentType, byteCount: 120_000 };
}

function PhotoView({ uri, onLoad }: PhotoViewProps): ReactNode {
  return createElement(Image, {
    testID: 'photo',
    source: { uri },
    onLoad: () => onLoad?.({ width: 1600, height: 1200 }),
  });
}

export function createFakeMediaServices(): FakeMediaServices {
  const savedFiles: LocalFile[] = [];
  const sharedFiles: LocalFile[] = [];
  const pickerResults: FakeMediaServices['pickerResults'] = {
    camera: [buildPickedFile('camera.jpg', CONTENT_TYPES.jpeg)],
    library: [buildPickedFile('library.jpg', CONTENT_TYPES.jpeg)],
    documents: [buildPickedFile('document.pdf', CONTENT_TYPES.pdf)],
  };
  return {
    fileStorage: createFakeFileStorage(),
    dictation: createFakeDictation(),
    hasCamera: true,
    pickerResults,
    pickFiles: async source => pickerResults[source],
    pickUploadFile: async () => new FormData(),
    exportDrawing: async ({ strokes }) => `file:///drawing/${strokes.length}-strokes.jpg`,
    savedFiles,
    saveFile: async file => savedFiles.push(file) > 0,
    sharedFiles,
    shareFile: async file => void sharedFiles.push(file),
    PhotoView,
    PdfView: () => createElement(View, { testID: 'pdf' }),
  };
}
