import { getLanguage } from '../i18n';
import { callApi, sendAuthenticatedRequest } from './apiClient';
import type { Schemas } from './apiTypes';

export type Import = Schemas['Import'];
export type ImportEntityType = Schemas['ImportEntityType'];
export type ImportField = Schemas['ImportField'];
export type ImportMappingChange = Schemas['ImportMappingChange'];
export type ImportQuestion = Schemas['ImportQuestion'];
export type ImportResult = Schemas['ImportResult'];
export type ImportSettings = Schemas['ImportSettings'];

/** A file of the maximum size takes minutes to upload or to commit. */
const IMPORT_TIMEOUT_MS = 600_000;

/** `body` holds the picked file. */
export function createImport(entityType: ImportEntityType, body: FormData): Promise<Import> {
  body.append('entityType', entityType);
  body.append('language', getLanguage());
  return sendAuthenticatedRequest({
    method: 'post',
    url: '/imports',
    headers: { 'Content-Type': 'multipart/form-data' },
    data: body,
    timeout: IMPORT_TIMEOUT_MS,
  });
}

export function updateImport(id: string, settings: ImportSettings): Promise<Import> {
  return sendAuthenticatedRequest({
    method: 'patch',
    url: `/imports/${id}`,
    data: settings,
    timeout: IMPORT_TIMEOUT_MS,
  });
}

export function commitImport(id: string): Promise<ImportResult> {
  return sendAuthenticatedRequest({
    method: 'post',
    url: `/imports/${id}/commit`,
    timeout: IMPORT_TIMEOUT_MS,
  });
}

export async function getImportProgress(id: string): Promise<number> {
  return (await callApi('get', '/imports/{id}/progress', { path: { id } })).progress;
}

export function inviteImportedMembers(id: string): Promise<void> {
  return callApi('post', '/imports/{id}/invitations', { path: { id } });
}
