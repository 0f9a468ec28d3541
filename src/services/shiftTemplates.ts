import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type ShiftTemplate = Schemas['ShiftTemplate'];
export type NewShiftTemplate = Schemas['NewShiftTemplate'];
export type ShiftTemplateUpdate = Schemas['ShiftTemplateChanges'] & { id: string };

export async function listShiftTemplates(): Promise<ShiftTemplate[]> {
  return (await callApi('get', '/shift-templates')).items;
}

export function getShiftTemplate(id: string): Promise<ShiftTemplate> {
  return callApi('get', '/shift-templates/{id}', { path: { id } });
}

export function createShiftTemplate(body: NewShiftTemplate): Promise<ShiftTemplate> {
  return callApi('post', '/shift-templates', { body });
}

export function updateShiftTemplate({ id, ...body }: ShiftTemplateUpdate): Promise<ShiftTemplate> {
  return callApi('patch', '/shift-templates/{id}', { path: { id }, body });
}

export function deleteShiftTemplate(id: string): Promise<void> {
  return callApi('delete', '/shift-templates/{id}', { path: { id } });
}
