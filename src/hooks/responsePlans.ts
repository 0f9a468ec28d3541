import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { FORM_MUTATION } from '../services/queryClient';
import {
  createResponsePlan,
  getResponsePlan,
  listAllResponsePlans,
  updateResponsePlan,
  type NewResponsePlan,
  type ResponsePlan,
  type ResponsePlanUpdate,
} from '../services/responsePlans';
import type { Mutation, QueryDefinition } from './queryTypes';
import { useListedRecord, type RecordQuery } from './useListedRecord';

/** Whole plans, so that each one opens offline. */
export function createResponsePlansQuery(archived?: 'true'): QueryDefinition<ResponsePlan[]> {
  return {
    queryKey: ['responsePlans', 'list', { archived }],
    queryFn: () => listAllResponsePlans(archived),
    meta: { topics: ['buildings', 'waterPoints', 'media'] },
  };
}

export function useResponsePlans(
  isIncluded: (plan: ResponsePlan) => boolean,
  archived?: 'true',
): UseQueryResult<ResponsePlan[]> {
  return useQuery({
    ...createResponsePlansQuery(archived),
    select: plans => plans.filter(isIncluded),
  });
}

export function useResponsePlan(id: string): RecordQuery<ResponsePlan> {
  return useListedRecord(id, getResponsePlan, createResponsePlansQuery());
}

export function useCreateResponsePlan(): Mutation<NewResponsePlan, ResponsePlan> {
  return useMutation({ mutationFn: createResponsePlan, meta: FORM_MUTATION });
}

export function useUpdateResponsePlan(): Mutation<ResponsePlanUpdate, ResponsePlan> {
  return useMutation({ mutationFn: updateResponsePlan, meta: FORM_MUTATION });
}
