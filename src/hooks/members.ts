import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  anonymizeMember,
  createMember,
  deactivateMember,
  getMember,
  inviteMember,
  inviteMembers,
  listMembers,
  reactivateMember,
  revokeInvitation,
  updateMember,
  updateOwnProfile,
  type Member,
  type MemberQuery,
  type MemberUpdate,
  type NewMember,
} from '../services/members';
import { fetchAllPages } from '../services/pagination';
import { FORM_MUTATION, queryClient } from '../services/queryClient';
import type { Mutation, QueryDefinition } from './queryTypes';
import { usePagedQuery, type PagedQuery, type PagedQueryDefinition } from './usePagedQuery';

export const activeMembersQuery: QueryDefinition<Member[]> = {
  queryKey: ['members', 'active'],
  queryFn: () => fetchAllPages(page => listMembers({ ...page, active: 'true' })),
};

/** Every active member, for pickers. */
export function useActiveMembers(): UseQueryResult<Member[]> {
  return useQuery(activeMembersQuery);
}

/** Former members too. */
export function useAllMembers(): UseQueryResult<Member[]> {
  return useQuery({ queryKey: ['members', 'all'], queryFn: () => fetchAllPages(listMembers) });
}

export function useInvitableMembers(): UseQueryResult<Member[]> {
  return useQuery({
    queryKey: ['members', 'invitable'],
    queryFn: () =>
      fetchAllPages(page => listMembers({ ...page, active: 'true', isInvitable: 'true' })),
  });
}

export function createMemberListQuery(query: MemberQuery): PagedQueryDefinition<Member> {
  return {
    queryKey: ['members', 'list', query],
    fetchPage: cursor => listMembers({ ...query, cursor }),
    meta: { topics: ['ranks'] },
  };
}

export function useMembers(query: MemberQuery): PagedQuery<Member> {
  return usePagedQuery(createMemberListQuery(query));
}

/** Starts from the list of active members, so that a profile never opened still opens offline. */
export function useMember(id: string): UseQueryResult<Member> {
  const list = queryClient.getQueryState<Member[]>(activeMembersQuery.queryKey);
  return useQuery({
    queryKey: ['members', id],
    queryFn: () => getMember(id),
    initialData: () => list?.data?.find(member => member.id === id),
    initialDataUpdatedAt: list?.dataUpdatedAt,
    staleTime: 0,
    meta: { topics: ['ranks'] },
  });
}

export function useCreateMember(): Mutation<NewMember, Member> {
  return useMutation({ mutationFn: createMember, meta: FORM_MUTATION });
}

export function useUpdateMember(): Mutation<MemberUpdate, Member> {
  return useMutation({ mutationFn: updateMember, meta: FORM_MUTATION });
}

export function useInviteMember(): Mutation<string, Member> {
  return useMutation({ mutationFn: inviteMember });
}

export function useInviteMembers(): Mutation<string[], void> {
  return useMutation({ mutationFn: inviteMembers, meta: FORM_MUTATION });
}

export function useRevokeInvitation(): Mutation<string, Member> {
  return useMutation({ mutationFn: revokeInvitation });
}

export function useUpdateOwnPhone(): Mutation<string | null, Member> {
  return useMutation({ mutationFn: phone => updateOwnProfile({ phone }), meta: FORM_MUTATION });
}

export function useDeactivateMember(): Mutation<string, Member> {
  return useMutation({ mutationFn: deactivateMember });
}

export function useReactivateMember(): Mutation<string, Member> {
  return useMutation({ mutationFn: reactivateMember });
}

export function useAnonymizeMember(): Mutation<string, Member> {
  return useMutation({ mutationFn: anonymizeMember });
}
