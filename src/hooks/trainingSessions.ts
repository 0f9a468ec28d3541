import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchAllPages } from '../services/pagination';
import { FORM_MUTATION } from '../services/queryClient';
import {
  deleteTrainingSession,
  getTrainingSession,
  listTrainingSessions,
  saveTrainingSession,
  type TrainingSession,
  type TrainingSessionDetail,
  type TrainingSessionInput,
  type TrainingSessionQuery,
} from '../services/trainingSessions';
import { addDays, type CalendarDate } from '../utils/calendarDate';
import type { Mutation, QueryDefinition } from './queryTypes';
import { usePagedQuery, type PagedQuery, type PagedQueryDefinition } from './usePagedQuery';

export function buildTrainingSessionsQuery(
  query: TrainingSessionQuery,
): QueryDefinition<TrainingSession[]> {
  return {
    queryKey: ['training', 'sessions', 'all', query],
    queryFn: () => fetchAllPages(page => listTrainingSessions({ ...query, ...page })),
  };
}

/** From a month before `today` to a week after it. */
export function buildNearbySessionsQuery(
  today: CalendarDate,
  stationId: string | undefined,
): QueryDefinition<TrainingSession[]> {
  return buildTrainingSessionsQuery({
    stationId,
    from: addDays(today, -30),
    to: addDays(today, 7),
  });
}

export function useNearbySessions(
  today: CalendarDate,
  stationId: string | undefined,
): UseQueryResult<TrainingSession[]> {
  return useQuery(buildNearbySessionsQuery(today, stationId));
}

export function buildTrainingSessionQuery(id: string): QueryDefinition<TrainingSessionDetail> {
  return { queryKey: ['training', 'sessions', id], queryFn: () => getTrainingSession(id) };
}

/** Every session that starts from `from` to `to`, at `stationId` or open to all stations. */
export function useTrainingSessions(
  query: TrainingSessionQuery,
): UseQueryResult<TrainingSession[]> {
  return useQuery(buildTrainingSessionsQuery(query));
}

export function buildPagedSessionsQuery(
  query: TrainingSessionQuery,
): PagedQueryDefinition<TrainingSession> {
  return {
    queryKey: ['training', 'sessions', 'list', query],
    fetchPage: cursor => listTrainingSessions({ ...query, cursor }),
  };
}

export function usePagedTrainingSessions(query: TrainingSessionQuery): PagedQuery<TrainingSession> {
  return usePagedQuery(buildPagedSessionsQuery(query));
}

export function useTrainingSession(id: string): UseQueryResult<TrainingSessionDetail> {
  return useQuery(buildTrainingSessionQuery(id));
}

export function useSaveTrainingSession(): Mutation<TrainingSessionInput, TrainingSessionDetail> {
  return useMutation({ mutationFn: saveTrainingSession, meta: FORM_MUTATION });
}

export function useDeleteTrainingSession(): Mutation<string> {
  return useMutation({ mutationFn: deleteTrainingSession });
}
