import { useQuery } from '@tanstack/react-query';
import { reloadAccount } from '../services/session';

/** Keeps the stored account current: its roles, stations and department settings. */
export function useAccountRefresh(pollIntervalMs?: number): void {
  useQuery({
    queryKey: ['account'],
    queryFn: () => reloadAccount(),
    staleTime: 0,
    refetchInterval: pollIntervalMs,
    meta: { isTransient: true, topics: ['members', 'ranks', 'departments'] },
  });
}
