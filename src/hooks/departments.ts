import { useMutation } from '@tanstack/react-query';
import { createDepartment, type Department, type NewDepartment } from '../services/departments';
import { FORM_MUTATION } from '../services/queryClient';
import type { Mutation } from './queryTypes';

export function useCreateDepartment(): Mutation<NewDepartment, Department> {
  return useMutation({ mutationFn: createDepartment, meta: FORM_MUTATION });
}
