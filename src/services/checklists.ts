import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type Checklist = Schemas['Checklist'];
export type ChecklistItem = Checklist['sections'][number]['items'][number];
export type ChecklistInput = Schemas['NewChecklist'] & { id?: string; version?: number };

export async function listChecklists(): Promise<Checklist[]> {
  return (await callApi('get', '/checklists')).items;
}

export function saveChecklist({ id, ...body }: ChecklistInput): Promise<Checklist> {
  return id
    ? callApi('patch', '/checklists/{id}', { path: { id }, body })
    : callApi('post', '/checklists', { body });
}

export function deleteChecklist(id: string): Promise<void> {
  return callApi('delete', '/checklists/{id}', { path: { id } });
}
