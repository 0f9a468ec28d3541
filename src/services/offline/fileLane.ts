import type { QueuedFile } from './queueEntry';

/** Sends one stored file. Throws ApiError on failure. */
export const uploadQueuedFile: (file: QueuedFile) => Promise<void> = async () => {};

/** Called once `file` has been uploaded or discarded. */
export const releaseQueuedFile: (file: QueuedFile) => Promise<void> = async () => {};

/** Called at sign-out and when a membership ends. Files that are still queued must stay. */
export async function deleteDownloadedFiles(): Promise<void> {}
