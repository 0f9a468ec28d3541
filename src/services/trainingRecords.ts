import { callApi } from './apiClient';
import type { Page, QueryParameters, Schemas } from './apiTypes';

export type TrainingRecord = Schemas['TrainingRecord'];
export type AttendanceInput = Schemas['AttendanceInput'];

export function listTrainingRecords(
  query: QueryParameters<'get', '/training-records'>,
): Promise<Page<TrainingRecord>> {
  return callApi('get', '/training-records', { query });
}

export function deleteTrainingRecord(id: string): Promise<void> {
  return callApi('delete', '/training-records/{id}', { path: { id } });
}
