import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { MediaFormat } from '../services/media/filePaths';
import { createMetadataQuery, loadMediaFile } from '../services/media/mediaFiles';
import { useUploadProgressStore } from '../store/uploadProgressStore';
import { DEVICE_QUERY_OPTIONS } from './deviceQuery';
import { usePendingFiles } from './writeQueue';

interface MediaMetadata {
  fileName: string;
  contentType: string;
  /** Unknown until the server has the file. */
  byteCount?: number;
}

/** The URI of the device's copy. A missing file is tried again when the server receives one. */
export function useMediaUri(key: string, format: MediaFormat): UseQueryResult<string> {
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['media', key, format],
    queryFn: async () => (await loadMediaFile(key, format)).uri,
    refetchOnReconnect: true,
  });
}

/** A file's name and type, from the upload queue until the server has it. */
export function useMediaMetadata(key: string): {
  data: MediaMetadata | undefined;
  error: Error | null;
  refetch(): unknown;
} {
  const queued = usePendingFiles().find(file => file.key === key);
  const { data, error, refetch } = useQuery({ ...createMetadataQuery(key), enabled: !queued });
  return queued
    ? { data: { fileName: queued.name, contentType: queued.contentType }, error: null, refetch }
    : { data, error, refetch };
}

/** The fraction sent, from 0 to 1, or undefined when the file is not in the upload queue. */
export function useUploadProgress(key: string): number | undefined {
  const isQueued = usePendingFiles().some(file => file.key === key);
  const fraction = useUploadProgressStore(state => (state.key === key ? state.fraction : 0));
  return isQueued ? fraction : undefined;
}
