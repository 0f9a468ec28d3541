import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getLeave,
  listLeaves,
  listOwnApprovedLeaves,
  requestLeave,
  runLeaveAction,
  type Leave,
  type LeaveAction,
  type LeaveDetail,
  type LeaveQuery,
  type NewLeave,
} from '../services/leaves';
import { FORM_MUTATION } from '../services/queryClient';
import { refetchAfterConflict } from './conflicts';
import type { Mutation, QueryDefinition } from './queryTypes';
import { usePagedQuery, type PagedQuery, type PagedQueryDefinition } from './usePagedQuery';

export function buildLeavesQuery(query: LeaveQuery): PagedQueryDefinition<Leave> {
  return {
    queryKey: ['leaves', 'list', query],
    fetchPage: cursor => listLeaves({ ...query, cursor }),
  };
}

export const ownLeavesQuery: QueryDefinition<Leave[]> = {
  queryKey: ['leaves', 'own'],
  queryFn: listOwnApprovedLeaves,
};

/** The member's approved leaves that are not over. */
export function useOwnLeaves(): UseQueryResult<Leave[]> {
  return useQuery(ownLeavesQuery);
}

export function useLeaves(query: LeaveQuery): PagedQuery<Leave> {
  return usePagedQuery(buildLeavesQuery(query));
}

export function buildLeaveQuery(id: string): QueryDefinition<LeaveDetail> {
  return {
    queryKey: ['leaves', id],
    queryFn: () => getLeave(id),
    meta: { topics: ['shifts', 'replacements'] },
  };
}

export function useLeave(id: string): UseQueryResult<LeaveDetail> {
  return useQuery(buildLeaveQuery(id));
}

export function useRequestLeave(): Mutation<NewLeave, LeaveDetail> {
  return useMutation({ mutationFn: requestLeave, meta: FORM_MUTATION });
}

export function useLeaveAction(id: string): Mutation<LeaveAction, LeaveDetail> {
  return useMutation({
    mutationFn: action => runLeaveAction(id, action),
    onError: error => refetchAfterConflict(error, 'leaves'),
  });
}
