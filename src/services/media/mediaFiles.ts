import type { UseQueryOptions } from '@tanstack/react-query';
import { getPlatform } from '../../platform';
import type { StoredFile } from '../../platform/media';
import { callApi, fillPathTemplate } from '../apiClient';
import type { Schemas } from '../apiTypes';
import { downloadFileOnce, findDownloadedFile } from './downloads';
import { getMediaPath, resolveUploadPath, type MediaFormat } from './filePaths';

export type MediaFile = Schemas['MediaFile'];

export function createMetadataQuery(key: string): UseQueryOptions<MediaFile> {
  return {
    queryKey: ['media', key, 'metadata'],
    queryFn: () => callApi('get', '/media/{key}/metadata', { path: { key } }),
    staleTime: Infinity,
  };
}

/** The device's copy, downloaded if needed. A whole photo on the device is its own thumbnail. */
export async function loadMediaFile(key: string, format: MediaFormat): Promise<StoredFile> {
  const wholeFilePath = getMediaPath(key, format === 'thumbnail' ? 'photo' : format);
  return (
    (await getPlatform().fileStorage.findFile(resolveUploadPath(wholeFilePath))) ??
    (await findDownloadedFile(wholeFilePath)) ??
    downloadFileOnce({
      url: fillPathTemplate('/media/{key}', { key }),
      params: { variant: format === 'thumbnail' ? 'thumbnail' : 'original' },
      path: getMediaPath(key, format),
    })
  );
}
