import type { Language } from '../i18n';
import type { Option } from '../utils/options';
import { callApi } from './apiClient';
import type { Page, QueryParameters, Schemas } from './apiTypes';

export type AuditEvent = Schemas['AuditEvent'];
export type AuditQuery = QueryParameters<'get', '/audit-events'>;

export function listAuditEvents(query: AuditQuery): Promise<Page<AuditEvent>> {
  return callApi('get', '/audit-events', { query });
}

export async function listAuditRecordTypes(language: Language): Promise<Option[]> {
  return (await callApi('get', '/audit-record-types', { query: { language } })).items;
}
