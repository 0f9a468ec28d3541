import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getLanguage } from '../i18n';
import {
  listAuditEvents,
  listAuditRecordTypes,
  type AuditEvent,
  type AuditQuery,
} from '../services/auditLog';
import type { Option } from '../utils/options';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** Not stored on the device, since events hold every member's private records. */
export function useAuditEvents(filters: AuditQuery): PagedQuery<AuditEvent> {
  const query = { ...filters, language: getLanguage() };
  return usePagedQuery({
    queryKey: ['auditLog', 'events', query],
    fetchPage: cursor => listAuditEvents({ ...query, cursor }),
    meta: { isTransient: true },
  });
}

export function useAuditRecordTypes(): UseQueryResult<Option[]> {
  const language = getLanguage();
  return useQuery({
    queryKey: ['auditLog', 'recordTypes', language],
    queryFn: () => listAuditRecordTypes(language),
  });
}
