import { callApi } from './apiClient';
import type { Page, QueryParameters, Schemas } from './apiTypes';

export type Deficiency = Schemas['Deficiency'];
export type Severity = Schemas['DeficiencySeverity'];
export type DeficiencyUpdate = Schemas['DeficiencyChanges'] & { id: string };
export type DeficiencyQuery = QueryParameters<'get', '/deficiencies'>;

export function listDeficiencies(query: DeficiencyQuery): Promise<Page<Deficiency>> {
  return callApi('get', '/deficiencies', { query });
}

export function updateDeficiency({ id, ...body }: DeficiencyUpdate): Promise<Deficiency> {
  return callApi('patch', '/deficiencies/{id}', { path: { id }, body });
}
