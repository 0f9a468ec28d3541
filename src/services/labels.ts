import { callApi } from './apiClient';
import type { QueryParameters, Schemas } from './apiTypes';

export type Label = Schemas['Label'];
export type LabelSheetQuery = QueryParameters<'get', '/labels/sheet'>;

export async function findLabels(code: string): Promise<Label[]> {
  return (await callApi('get', '/labels', { query: { code } })).items;
}
