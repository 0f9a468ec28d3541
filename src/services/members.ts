import { callApi } from './apiClient';
import type { Page, QueryParameters, Schemas } from './apiTypes';

/** The server searches the whole audit log. */
const ANONYMIZATION_TIMEOUT_MS = 300_000;

export type Member = Schemas['Member'];
export type Role = Schemas['Role'];
export type NewMember = Schemas['NewMember'];
export type MemberUpdate = Schemas['MemberChanges'] & { id: string };
type OwnProfileChanges = Schemas['OwnProfileChanges'];
export type MemberQuery = QueryParameters<'get', '/members'>;

export function listMembers(query: MemberQuery): Promise<Page<Member>> {
  return callApi('get', '/members', { query });
}

export function getMember(id: string): Promise<Member> {
  return callApi('get', '/members/{id}', { path: { id } });
}

export function createMember(body: NewMember): Promise<Member> {
  return callApi('post', '/members', { body });
}

export function updateMember({ id, ...body }: MemberUpdate): Promise<Member> {
  return callApi('patch', '/members/{id}', { path: { id }, body });
}

export function updateOwnProfile(body: OwnProfileChanges): Promise<Member> {
  return callApi('patch', '/me/profile', { body });
}

export function inviteMember(id: string): Promise<Member> {
  return callApi('post', '/members/{id}/invitation', { path: { id } });
}

export function inviteMembers(memberIds: string[]): Promise<void> {
  return callApi('post', '/invitations', { body: { memberIds } });
}

export function revokeInvitation(id: string): Promise<Member> {
  return callApi('delete', '/members/{id}/invitation', { path: { id } });
}

export function deactivateMember(id: string): Promise<Member> {
  return callApi('post', '/members/{id}/deactivate', { path: { id } });
}

export function reactivateMember(id: string): Promise<Member> {
  return callApi('post', '/members/{id}/reactivate', { path: { id } });
}

export function anonymizeMember(id: string): Promise<Member> {
  return callApi('post', '/members/{id}/anonymize', {
    path: { id },
    timeout: ANONYMIZATION_TIMEOUT_MS,
  });
}
