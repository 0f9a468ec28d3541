import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type Deadline = Schemas['AvailabilityDeadline'];
export type NewDeadline = Schemas['NewAvailabilityDeadline'];
export type Respondent = Schemas['AvailabilityRespondent'];

export async function listDeadlines(): Promise<Deadline[]> {
  return (await callApi('get', '/availability-deadlines')).items;
}

export function getDeadline(id: string): Promise<Deadline> {
  return callApi('get', '/availability-deadlines/{id}', { path: { id } });
}

export function createDeadline(body: NewDeadline): Promise<Deadline> {
  return callApi('post', '/availability-deadlines', { body });
}

export function updateDueDate(id: string, dueOn: string): Promise<Deadline> {
  return callApi('patch', '/availability-deadlines/{id}', { path: { id }, body: { dueOn } });
}

export function deleteDeadline(id: string): Promise<void> {
  return callApi('delete', '/availability-deadlines/{id}', { path: { id } });
}

export function remindUnansweredMembers(id: string): Promise<void> {
  return callApi('post', '/availability-deadlines/{id}/remind', { path: { id } });
}

export function confirmAvailability(id: string): Promise<void> {
  return callApi('post', '/availability-deadlines/{id}/confirm', { path: { id } });
}
