import type { AxiosRequestConfig } from 'axios';
import { getPlatform } from '../../platform';
import { runAuthenticated, fillPathTemplate } from '../apiClient';
import { ApiError, hasErrorCode, isTemporaryError } from '../apiError';
import { sendRequest } from '../httpClient';
import { createSessionEndedError } from '../tokens';
import { uploadQueuedFile } from './fileLane';
import { getOwnerKey } from './owner';
import type { QueueEntry, RecordOperation, Refusal } from './queueEntry';
import { deleteStoredEntry, saveEntry } from './queueStorage';

/** `superseded`: the server kept a later edit. `deferred`: the entry must be sent again later. */
export type SendOutcome =
  { type: 'applied' | 'superseded' | 'deferred' } | { type: 'refused'; refusal: Refusal };

/** These say nothing about the entry, which its owner can send after signing in again. */
const SESSION_ERROR_CODES = ['unauthenticated', 'membership_required'];

function buildRequest(entry: QueueEntry & RecordOperation): AxiosRequestConfig {
  const { method, pathTemplate, recordId, body, queuedAt } = entry;
  const url = fillPathTemplate(pathTemplate, { id: recordId });
  const editedAt = new Date(queuedAt).toISOString();
  return method === 'put'
    ? { method, url, data: { ...body, editedAt } }
    : { method, url, params: { editedAt } };
}

async function sendRecord(entry: QueueEntry & RecordOperation): Promise<SendOutcome> {
  try {
    const result = await runAuthenticated(headers => {
      if (getOwnerKey() !== entry.owner) throw createSessionEndedError();
      return sendRequest<{ applied?: boolean } | undefined>({ ...buildRequest(entry), headers });
    });
    return { type: result?.applied === false ? 'superseded' : 'applied' };
  } catch (error) {
    if (entry.method === 'delete' && hasErrorCode(error, 'not_found')) return { type: 'applied' };
    throw error;
  }
}

async function handleFailure(entry: QueueEntry, error: unknown): Promise<SendOutcome> {
  if (isTemporaryError(error) || SESSION_ERROR_CODES.some(code => hasErrorCode(error, code))) {
    return { type: 'deferred' };
  }
  if (!(error instanceof ApiError)) getPlatform().reportError(error);
  const { status, code, parameters } =
    error instanceof ApiError ? error : { status: 0, code: 'internal_error', parameters: {} };
  const refusal = { status, code, parameters };
  await saveEntry({ ...entry, refusal });
  return { type: 'refused', refusal };
}

/** Sends `entry` once, and records the outcome in storage. */
export async function sendEntry(entry: QueueEntry): Promise<SendOutcome> {
  let outcome: SendOutcome = { type: 'applied' };
  try {
    if (entry.lane === 'files') await uploadQueuedFile(entry.file);
    else outcome = await sendRecord(entry);
  } catch (error) {
    return handleFailure(entry, error);
  }
  await deleteStoredEntry(entry);
  return outcome;
}
