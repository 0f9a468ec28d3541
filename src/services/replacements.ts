import { callApi } from './apiClient';
import type { Page, QueryParameters, Schemas } from './apiTypes';
import type { CandidateEvaluation } from './eligibility';

export type Replacement = Schemas['Replacement'];
export type ReplacementDetail = Schemas['ReplacementDetail'];
export type ReplacementEvent = Schemas['ReplacementEvent'];
export type ReplacementOffer = Schemas['ReplacementOffer'];
export type NewReplacement = Schemas['NewReplacement'];
export type ShiftReplacements = Schemas['ShiftReplacements'];
export type Vacancy = Schemas['Vacancy'];
export type ReplacementQuery = QueryParameters<'get', '/replacements'>;
export type ReplacementAction = 'accept' | 'decline' | 'withdraw' | 'approve' | 'widen' | 'reverse';

export function listReplacements(query: ReplacementQuery): Promise<Page<Replacement>> {
  return callApi('get', '/replacements', { query });
}

export function getReplacement(id: string): Promise<ReplacementDetail> {
  return callApi('get', '/replacements/{id}', { path: { id } });
}

export function getShiftReplacements(id: string): Promise<ShiftReplacements> {
  return callApi('get', '/shifts/{id}/replacements', { path: { id } });
}

export function listReplacementCandidates(
  id: string,
  allStations: boolean,
): Promise<CandidateEvaluation> {
  return callApi('get', '/replacements/{id}/candidates', {
    path: { id },
    query: { allStations: allStations ? 'true' : 'false' },
  });
}

export function createReplacement(body: NewReplacement): Promise<Replacement> {
  return callApi('post', '/replacements', { body });
}

export function runReplacementAction(id: string, action: ReplacementAction): Promise<Replacement> {
  return callApi('post', `/replacements/{id}/${action}`, { path: { id } });
}

export function assignReplacement(id: string, memberId: string): Promise<Replacement> {
  return callApi('post', '/replacements/{id}/assign', { path: { id }, body: { memberId } });
}

export function claimSlot(id: string): Promise<Replacement> {
  return callApi('post', '/slots/{id}/claim', { path: { id } });
}
