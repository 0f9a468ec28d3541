import { CONTENT_TYPES } from '../../constants/media';
import { getMembership } from '../../store/sessionStore';

/** `photo` and `pdf` are the whole file; `thumbnail` is a photo's reduced copy. */
export type MediaFormat = 'photo' | 'thumbnail' | 'pdf';

/** Deleted at sign-out. Files that wait for their upload are outside it. */
export const DOWNLOADS_DIRECTORY = 'downloads';

/** The WebView of iOS recognizes a PDF by its extension. */
const FILE_SUFFIXES = { photo: '.jpg', thumbnail: '-thumbnail.jpg', pdf: '.pdf' };

export function getMediaFormat(contentType: string): 'photo' | 'pdf' {
  return contentType === CONTENT_TYPES.pdf ? 'pdf' : 'photo';
}

export function getMediaPath(key: string, format: MediaFormat): string {
  return `media/${key}${FILE_SUFFIXES[format]}`;
}

export function resolveUploadPath(path: string): string {
  return `uploads/${path}`;
}

export function resolveDownloadPath(path: string): string {
  return `${DOWNLOADS_DIRECTORY}/${getMembership()?.department.id}/${path}`;
}
