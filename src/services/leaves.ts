import { callApi } from './apiClient';
import type { Page, QueryParameters, Schemas } from './apiTypes';
import { fetchAllPages } from './pagination';

export type Leave = Schemas['Leave'];
export type LeaveDetail = Schemas['LeaveDetail'];
export type LeaveAction = Schemas['LeaveAction'];
export type NewLeave = Schemas['NewLeave'];
export type LeaveQuery = QueryParameters<'get', '/leaves'>;

export function listLeaves(query: LeaveQuery): Promise<Page<Leave>> {
  return callApi('get', '/leaves', { query });
}

export async function listOwnApprovedLeaves(): Promise<Leave[]> {
  const leaves = await fetchAllPages(page => listLeaves({ ...page, own: 'true', active: 'true' }));
  return leaves.filter(({ status }) => status === 'approved');
}

export function getLeave(id: string): Promise<LeaveDetail> {
  return callApi('get', '/leaves/{id}', { path: { id } });
}

export function requestLeave(body: NewLeave): Promise<LeaveDetail> {
  return callApi('post', '/leaves', { body });
}

export function runLeaveAction(id: string, action: LeaveAction): Promise<LeaveDetail> {
  return callApi('post', `/leaves/{id}/${action}`, { path: { id } });
}
