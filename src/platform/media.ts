import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { View } from 'react-native';

export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
}

export interface StoredFile {
  uri: string;
  byteCount: number;
}

/** Files that survive a restart. A `path` is relative, such as `uploads/<key>.jpg`. */
export interface FileStorage {
  /** Stores the file that a picker or `exportDrawing` produced. */
  importFile(uri: string, path: string): Promise<void>;
  /** Resolves to undefined when the file is missing. */
  findFile(path: string): Promise<StoredFile | undefined>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory and its contents. */
  deletePath(path: string): Promise<void>;
  /** Deletes the copy that `saveFile` or `shareFile` left for another app. */
  deleteSharedCopy(): Promise<void>;
  /** A multipart body whose `file` part is the stored file. */
  createUploadBody(path: string, contentType: string): Promise<FormData>;
  /** An adapter that stores the body of a successful response at `path`. */
  createDownloadAdapter(path: string): AxiosAdapter;
}

export type FileSource = 'camera' | 'library' | 'documents';
export type PickedFile = LocalFile & { byteCount: number };
/** An empty array when the user cancels. */
export type PickerResult = PickedFile[] | 'denied' | 'unavailable';

/** `downloadable` means that the device supports the language once it has downloaded it. */
export type DictationStatus = 'available' | 'downloadable' | 'denied' | 'unsupported';
export type RecognitionOutcome = 'ended' | 'denied' | 'failed';

export interface RecognitionOptions {
  locale: string;
  /** Ends the recognition early. What was already said is still transcribed. */
  signal: AbortSignal;
  onTranscript(text: string, isFinal: boolean): void;
}

/** Speech recognition that sends no audio off the device. */
export interface Dictation {
  getStatus(locale: string): Promise<DictationStatus>;
  downloadLanguage(locale: string): Promise<void>;
  /** Asks for microphone access if needed, then transcribes one phrase. */
  recognizePhrase(options: RecognitionOptions): Promise<RecognitionOutcome>;
}

export interface Size {
  width: number;
  height: number;
}

export interface Stroke {
  /** SVG path data, in the photo's pixels. */
  path: string;
  color: string;
  width: number;
}

export interface Drawing {
  photoUri: string;
  strokes: Stroke[];
}

export interface PhotoViewProps {
  uri: string;
  fit: 'cover' | 'contain';
  onLoad?(size: Size): void;
}

export interface PdfViewProps {
  uri: string;
  onError(): void;
}

export interface MediaServices {
  fileStorage: FileStorage;
  dictation: Dictation;
  hasCamera: boolean;
  pickFiles(source: FileSource, maxCount: number): Promise<PickerResult>;
  /** Resolves to a multipart body with `fileName` and `file`, or to undefined when cancelled. */
  pickUploadFile(extensions: string[]): Promise<FormData | undefined>;
  /** Renders `drawing`, which `view` displays, and resolves to the URI of a JPEG file. */
  exportDrawing(drawing: Drawing, view: View): Promise<string>;
  /** Saves a copy outside the app. Resolves to false when the user cancels. */
  saveFile(file: LocalFile): Promise<boolean>;
  /** Null in a browser, which downloads files instead. */
  shareFile: ((file: LocalFile) => Promise<void>) | null;
  /** Both views fill their parent. */
  PhotoView: ComponentType<PhotoViewProps>;
  PdfView: ComponentType<PdfViewProps>;
}
