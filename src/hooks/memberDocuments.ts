import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  changeMemberPhoto,
  createMemberDocument,
  deleteMemberDocument,
  listMemberDocuments,
  type MemberDocument,
  type MemberPhotoChange,
  type NewMemberDocument,
} from '../services/memberDocuments';
import { FORM_MUTATION } from '../services/queryClient';
import type { Mutation } from './queryTypes';

export function useChangeMemberPhoto(): Mutation<MemberPhotoChange> {
  return useMutation({ mutationFn: changeMemberPhoto });
}

export function useMemberDocuments(memberId: string): UseQueryResult<MemberDocument[]> {
  return useQuery({
    queryKey: ['memberDocuments', memberId],
    queryFn: () => listMemberDocuments(memberId),
  });
}

export function useCreateMemberDocument(): Mutation<NewMemberDocument> {
  return useMutation({ mutationFn: createMemberDocument, meta: FORM_MUTATION });
}

export function useDeleteMemberDocument(): Mutation<string> {
  return useMutation({ mutationFn: deleteMemberDocument });
}
