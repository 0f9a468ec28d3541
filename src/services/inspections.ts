import { callApi } from './apiClient';
import type { Page, QueryParameters, Schemas } from './apiTypes';
import { enqueueWrite, type WriteSummary } from './offline/writeQueue';

export type TargetType = Schemas['InspectionTargetType'];
export type Inspection = Schemas['Inspection'];
export type InspectionInput = Schemas['InspectionInput'];
export type InspectionDetails = Schemas['InspectionDetails'];
export type InspectionResult = NonNullable<Inspection['result']>;
export type ChecklistAnswer = Schemas['ChecklistAnswer'];
export type TargetReference = Pick<Inspection, 'targetType' | 'targetId'>;

export function listInspections(
  query: QueryParameters<'get', '/inspections'>,
): Promise<Page<Inspection>> {
  return callApi('get', '/inspections', { query });
}

export function getInspection(id: string): Promise<Inspection> {
  return callApi('get', '/inspections/{id}', { path: { id } });
}

export function queueInspection(
  id: string,
  body: InspectionInput,
  summary: WriteSummary,
): Promise<void> {
  return enqueueWrite('put', '/inspections/{id}', { id, body, summary });
}
