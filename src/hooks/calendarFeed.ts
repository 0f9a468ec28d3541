import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createCalendarFeed,
  getCalendarFeedStatus,
  revokeCalendarFeed,
  type CalendarFeedStatus,
} from '../services/calendarFeed';
import type { Mutation } from './queryTypes';

export function useCalendarFeedStatus(): UseQueryResult<CalendarFeedStatus> {
  return useQuery({ queryKey: ['calendarFeed'], queryFn: getCalendarFeedStatus });
}

export function useCreateCalendarFeed(): Mutation<void, { url: string }> {
  return useMutation({ mutationFn: createCalendarFeed });
}

export function useRevokeCalendarFeed(): Mutation<void> {
  return useMutation({ mutationFn: revokeCalendarFeed });
}
