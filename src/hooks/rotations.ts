import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { FORM_MUTATION } from '../services/queryClient';
import {
  deleteRotation,
  getRotation,
  listRotations,
  saveRotation,
  type Rotation,
  type RotationInput,
} from '../services/rotations';
import type { Mutation } from './queryTypes';

/** The rotations of every station. */
export function useRotations(): UseQueryResult<Rotation[]> {
  return useQuery({ queryKey: ['rotations'], queryFn: listRotations });
}

export function useRotation(id: string): UseQueryResult<Rotation> {
  // Not cached, because a form keeps the values with which it opens.
  return useQuery({
    queryKey: ['rotations', id],
    queryFn: () => getRotation(id),
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export function useSaveRotation(): Mutation<RotationInput, Rotation> {
  return useMutation({ mutationFn: saveRotation, meta: FORM_MUTATION });
}

export function useDeleteRotation(): Mutation<string> {
  return useMutation({ mutationFn: deleteRotation });
}
