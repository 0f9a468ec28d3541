import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type Candidate = Schemas['Candidate'];
export type CandidateEvaluation = Schemas['CandidateEvaluation'];
export type WeekProjection = Schemas['WeekProjection'];
export type ExclusionReason = Schemas['ExclusionReason'];

export function listSlotCandidates(id: string, allStations: boolean): Promise<CandidateEvaluation> {
  return callApi('get', '/slots/{id}/candidates', {
    path: { id },
    query: { allStations: allStations ? 'true' : 'false' },
  });
}
