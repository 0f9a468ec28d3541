import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createActivity,
  deleteActivity,
  getActivity,
  listActivities,
  listActivityTypes,
  saveActivityType,
  updateActivity,
  type Activity,
  type ActivityDetail,
  type ActivityQuery,
  type ActivityType,
  type ActivityTypeInput,
  type ActivityUpdate,
  type NewActivity,
} from '../services/activities';
import { FORM_MUTATION } from '../services/queryClient';
import type { Mutation } from './queryTypes';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useActivities(query: ActivityQuery): PagedQuery<Activity> {
  return usePagedQuery({
    queryKey: ['activities', 'list', query],
    fetchPage: cursor => listActivities({ ...query, cursor }),
  });
}

export function useActivity(id: string): UseQueryResult<ActivityDetail> {
  return useQuery({
    queryKey: ['activities', id],
    queryFn: () => getActivity(id),
    meta: { topics: ['members', 'timesheets'] },
  });
}

export function useCreateActivity(): Mutation<NewActivity, ActivityDetail> {
  return useMutation({ mutationFn: createActivity, meta: FORM_MUTATION });
}

export function useUpdateActivity(): Mutation<ActivityUpdate, ActivityDetail> {
  return useMutation({ mutationFn: updateActivity, meta: FORM_MUTATION });
}

export function useDeleteActivity(): Mutation<string> {
  return useMutation({ mutationFn: deleteActivity });
}

export function useActivityTypes(): UseQueryResult<ActivityType[]> {
  return useQuery({ queryKey: ['activities', 'types'], queryFn: listActivityTypes });
}

export function useSaveActivityType(): Mutation<ActivityTypeInput> {
  return useMutation({ mutationFn: saveActivityType, meta: FORM_MUTATION });
}
