import { callApi } from './apiClient';
import type { Page, QueryParameters, Schemas } from './apiTypes';

export type TrainingSession = Schemas['TrainingSession'];
export type TrainingSessionDetail = Schemas['TrainingSessionDetail'];
export type TrainingSessionInput = Schemas['NewTrainingSession'] & { id?: string };
export type TrainingSessionQuery = QueryParameters<'get', '/training-sessions'>;

export function listTrainingSessions(query: TrainingSessionQuery): Promise<Page<TrainingSession>> {
  return callApi('get', '/training-sessions', { query });
}

export function getTrainingSession(id: string): Promise<TrainingSessionDetail> {
  return callApi('get', '/training-sessions/{id}', { path: { id } });
}

export function saveTrainingSession({
  id,
  ...body
}: TrainingSessionInput): Promise<TrainingSessionDetail> {
  return id
    ? callApi('patch', '/training-sessions/{id}', { path: { id }, body })
    : callApi('post', '/training-sessions', { body });
}

export function deleteTrainingSession(id: string): Promise<void> {
  return callApi('delete', '/training-sessions/{id}', { path: { id } });
}
