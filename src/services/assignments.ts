import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type Assignment = Schemas['Assignment'];
export type CreatedAssignment = Schemas['CreatedAssignment'];
export type NewAssignment = Schemas['NewAssignment'];
export type AssignmentUpdate = Schemas['AssignmentChanges'] & { id: string };
export type HoursTotals = Schemas['HoursTotals'];
export type MemberHours = Schemas['MemberHours'];

export function createAssignment(body: NewAssignment): Promise<CreatedAssignment> {
  return callApi('post', '/assignments', { body });
}

export function updateAssignment({ id, ...body }: AssignmentUpdate): Promise<Assignment> {
  return callApi('patch', '/assignments/{id}', { path: { id }, body });
}

export function cancelAssignment(id: string): Promise<void> {
  return callApi('delete', '/assignments/{id}', { path: { id } });
}

export function getMemberHours(memberId: string): Promise<MemberHours> {
  return callApi('get', '/members/{id}/hours', { path: { id: memberId } });
}
