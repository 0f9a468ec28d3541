import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createMember,
  deactivateMember,
  getMember,
  inviteMember,
  listMembers,
  reactivateMember,
  revokeInvitation,
  updateMember,
  updateOwnProfile,
  type Member,
  type MemberQuery,
  type MemberUpdate,
  type NewMember,
  type OwnProfileChanges,
} from '../services/members';
import { fetchAllPages } from '../services/pagination';
import { FORM_MUTATION } from '../services/queryClient';
import type { Mutation, QueryDefinition } from './queryTypes';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const activeMembersQuery: QueryDefinition<Member[]> = {
  queryKey: ['members', 'active'],
  queryFn: () => fetchAllPages(page => listMembers({ ...page, active: 'true' })),
};

/** Every active member, for pickers. */
export function useActiveMembers(): UseQueryResult<Member[]> {
  return useQuery(activeMembersQuery);
}

export function useMembers(query: MemberQuery): PagedQuery<Member> {
  return usePagedQuery({
    queryKey: ['members', 'list', query],
    fetchPage: cursor => listMembers({ ...query, cursor }),
    meta: { topics: ['ranks'] },
  });
}

export function useMember(id: string): UseQueryResult<Member> {
  return useQuery({
    queryKey: ['members', id],
    queryFn: () => getMember(id),
    meta: { topics: ['ranks'] },
  });
}

export function useCreateMember(): Mutation<NewMember, Member> {
  return useMutation({ mutationFn: createMember, meta: FORM_MUTATION });
}

export function useUpdateMember(): Mutation<MemberUpdate, Member> {
  return useMutation({ mutationFn: updateMember, meta: FORM_MUTATION });
}

export function useUpdateOwnProfile(): Mutation<OwnProfileChanges, Member> {
  return useMutation({ mutationFn: updateOwnProfile });
}

export function useInviteMember(): Mutation<string, Member> {
  return useMutation({ mutationFn: inviteMember });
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
