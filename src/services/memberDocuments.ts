import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';
import type { Member } from './members';
import { fetchAllPages } from './pagination';

export type MemberDocument = Schemas['MemberDocument'];
export type NewMemberDocument = Schemas['NewMemberDocument'];
export type MemberPhotoChange = Pick<Member, 'id' | 'photoKey'>;

export function changeMemberPhoto({ id, photoKey }: MemberPhotoChange): Promise<Member> {
  return callApi('put', '/members/{id}/photo', { path: { id }, body: { photoKey } });
}

export function listMemberDocuments(memberId: string): Promise<MemberDocument[]> {
  return fetchAllPages(page =>
    callApi('get', '/member-documents', { query: { ...page, memberId } }),
  );
}

export function createMemberDocument(body: NewMemberDocument): Promise<MemberDocument> {
  return callApi('post', '/member-documents', { body });
}

export function deleteMemberDocument(id: string): Promise<void> {
  return callApi('delete', '/member-documents/{id}', { path: { id } });
}
