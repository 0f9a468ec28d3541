import { create } from 'zustand';

/** The completed fraction, from 0 to 1, of each download in progress. */
export const useOfflineDownloadStore = create<{ planFiles: number; tiles: number }>()(() => ({
  planFiles: 0,
  tiles: 0,
}));
