import { useMutation } from '@tanstack/react-query';
import {
  createDepartment,
  leaveDepartment,
  updateDepartment,
  type Department,
  type DepartmentChanges,
  type NewDepartment,
} from '../services/departments';
import { FORM_MUTATION } from '../services/queryClient';
import type { Mutation } from './queryTypes';

export function useCreateDepartment(): Mutation<NewDepartment, Department> {
  return useMutation({ mutationFn: createDepartment, meta: FORM_MUTATION });
}

export function useUpdateDepartment(): Mutation<DepartmentChanges, Department> {
  return useMutation({ mutationFn: updateDepartment, meta: FORM_MUTATION });
}

export function useLeaveDepartment(): Mutation<void, void> {
  return useMutation({ mutationFn: leaveDepartment });
}
