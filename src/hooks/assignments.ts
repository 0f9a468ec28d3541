import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  cancelAssignment,
  createAssignment,
  getMemberHours,
  updateAssignment,
  type Assignment,
  type AssignmentUpdate,
  type CreatedAssignment,
  type MemberHours,
  type NewAssignment,
} from '../services/assignments';
import type { FORM_MUTATION } from '../services/queryClient';
import type { Mutation } from './queryTypes';

export function useMemberHours(memberId: string): UseQueryResult<MemberHours> {
  return useQuery({
    queryKey: ['shifts', 'hours', memberId],
    queryFn: () => getMemberHours(memberId),
    meta: { topics: ['training', 'departments', 'activities'] },
  });
}

export function useCreateAssignment(
  onSuccess: (assignment: CreatedAssignment) => void,
): Mutation<NewAssignment, CreatedAssignment> {
  return useMutation({ mutationFn: createAssignment, onSuccess });
}

export function useUpdateAssignment(
  meta?: typeof FORM_MUTATION,
): Mutation<AssignmentUpdate, Assignment> {
  return useMutation({ mutationFn: updateAssignment, meta });
}

export function useCancelAssignment(): Mutation<string> {
  return useMutation({ mutationFn: cancelAssignment });
}
