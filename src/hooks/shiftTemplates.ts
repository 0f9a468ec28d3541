import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { FORM_MUTATION } from '../services/queryClient';
import {
  createShiftTemplate,
  deleteShiftTemplate,
  getShiftTemplate,
  listShiftTemplates,
  updateShiftTemplate,
  type NewShiftTemplate,
  type ShiftTemplate,
  type ShiftTemplateUpdate,
} from '../services/shiftTemplates';
import type { Mutation, QueryDefinition } from './queryTypes';

export const shiftTemplatesQuery: QueryDefinition<ShiftTemplate[]> = {
  queryKey: ['shiftTemplates'],
  queryFn: listShiftTemplates,
};

/** The templates of every station. */
export function useShiftTemplates(): UseQueryResult<ShiftTemplate[]> {
  return useQuery(shiftTemplatesQuery);
}

export function useShiftTemplate(id: string): UseQueryResult<ShiftTemplate> {
  return useQuery({ queryKey: ['shiftTemplates', id], queryFn: () => getShiftTemplate(id) });
}

export function useCreateShiftTemplate(): Mutation<NewShiftTemplate, ShiftTemplate> {
  return useMutation({ mutationFn: createShiftTemplate, meta: FORM_MUTATION });
}

export function useUpdateShiftTemplate(): Mutation<ShiftTemplateUpdate, ShiftTemplate> {
  return useMutation({ mutationFn: updateShiftTemplate, meta: FORM_MUTATION });
}

export function useDeleteShiftTemplate(): Mutation<string> {
  return useMutation({ mutationFn: deleteShiftTemplate });
}
