import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  listAlerts,
  listUnreadAlerts,
  markAlertsRead,
  type Alert,
  type UnreadAlerts,
} from '../services/alerts';
import type { Mutation, QueryDefinition } from './queryTypes';
import { usePagedQuery, type PagedQuery, type PagedQueryDefinition } from './usePagedQuery';

export const alertsQuery: PagedQueryDefinition<Alert> = {
  queryKey: ['alerts', 'list'],
  fetchPage: listAlerts,
};

const unreadAlertsQuery: QueryDefinition<UnreadAlerts> = {
  queryKey: ['alerts', 'unread'],
  queryFn: listUnreadAlerts,
};

export function useAlerts(): PagedQuery<Alert> {
  return usePagedQuery(alertsQuery);
}

export function useUnreadAlerts(): UseQueryResult<UnreadAlerts> {
  return useQuery(unreadAlertsQuery);
}

export function useMarkAllAlertsRead(): Mutation<void> {
  return useMutation({ mutationFn: () => markAlertsRead(undefined) });
}
