import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { i18n } from '../i18n';
import {
  confirmAvailability,
  createDeadline,
  deleteDeadline,
  getDeadline,
  listDeadlines,
  remindUnansweredMembers,
  updateDueDate,
  type Deadline,
  type NewDeadline,
} from '../services/availabilityDeadlines';
import { FORM_MUTATION } from '../services/queryClient';
import { showToast } from '../services/toast';
import type { Mutation, QueryDefinition } from './queryTypes';

export const deadlinesQuery: QueryDefinition<Deadline[]> = {
  queryKey: ['availability', 'deadlines'],
  queryFn: listDeadlines,
};

export function useDeadlines(): UseQueryResult<Deadline[]> {
  return useQuery(deadlinesQuery);
}

export function useDeadline(id: string): UseQueryResult<Deadline> {
  return useQuery({ queryKey: [...deadlinesQuery.queryKey, id], queryFn: () => getDeadline(id) });
}

export function useCreateDeadline(): Mutation<NewDeadline, Deadline> {
  return useMutation({ mutationFn: createDeadline, meta: FORM_MUTATION });
}

export function useUpdateDueDate(id: string): Mutation<string, Deadline> {
  return useMutation({ mutationFn: dueOn => updateDueDate(id, dueOn), meta: FORM_MUTATION });
}

export function useDeleteDeadline(): Mutation<string> {
  return useMutation({ mutationFn: deleteDeadline });
}

export function useRemindUnansweredMembers(): Mutation<string> {
  return useMutation({
    mutationFn: remindUnansweredMembers,
    onSuccess: () => showToast({ message: i18n.t('availabilityDeadlines.reminded') }),
  });
}

export function useConfirmAvailability(): Mutation<string> {
  return useMutation({
    mutationFn: confirmAvailability,
    onSuccess: () => showToast({ message: i18n.t('availabilityDeadlines.notice.confirmed') }),
  });
}
