import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  deleteChecklist,
  listChecklists,
  saveChecklist,
  type Checklist,
  type ChecklistInput,
} from '../services/checklists';
import { FORM_MUTATION } from '../services/queryClient';
import type { Mutation, QueryDefinition } from './queryTypes';

export const checklistsQuery: QueryDefinition<Checklist[]> = {
  queryKey: ['checklists'],
  queryFn: listChecklists,
};

export function useChecklists(): UseQueryResult<Checklist[]> {
  return useQuery(checklistsQuery);
}

export function useSaveChecklist(): Mutation<ChecklistInput, Checklist> {
  return useMutation({ mutationFn: saveChecklist, meta: FORM_MUTATION });
}

export function useDeleteChecklist(): Mutation<string> {
  return useMutation({ mutationFn: deleteChecklist });
}
