import { create } from 'zustand';

interface UploadProgress {
  /** The key of the file being sent, if any. */
  key: string | null;
  /** From 0 to 1. */
  fraction: number;
}

export const useUploadProgressStore = create<UploadProgress>()(() => ({ key: null, fraction: 0 }));
