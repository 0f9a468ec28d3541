import type { ApiError } from '../apiError';

/** Raise it when the stored shape changes, and convert older entries in `readQueue`. */
export const QUEUE_FORMAT_VERSION = 1;

/** What the sync screen shows, already translated. `details` has one line per entered value. */
export interface WriteSummary {
  title: string;
  details: string[];
}

/** A file whose content is already in the device's durable storage. */
export interface QueuedFile {
  key: string;
  name: string;
  contentType: string;
}

export interface RecordOperation {
  lane: 'records';
  method: 'put' | 'delete';
  /** A path of the OpenAPI file, such as `/availability/{id}`. */
  pathTemplate: string;
  recordId: string;
  body?: object;
}

interface FileOperation {
  lane: 'files';
  file: QueuedFile;
}

export type Refusal = Pick<ApiError, 'status' | 'code' | 'parameters'>;
export type QueueOperation = RecordOperation | FileOperation;
export type QueueLane = QueueOperation['lane'];

export type QueueEntry = QueueOperation & {
  formatVersion: typeof QUEUE_FORMAT_VERSION;
  id: string;
  owner: string;
  /** Epoch milliseconds. It orders the queue, and is sent as `editedAt`. */
  queuedAt: number;
  summary: WriteSummary;
  /** Set once the server has refused the entry. It is then sent again only on request. */
  refusal?: Refusal;
};
