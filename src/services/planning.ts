import { callApi } from './apiClient';
import type { QueryParameters, Schemas } from './apiTypes';

export type StationPeriod = QueryParameters<'get', '/planning/status'>;
export type PlanningStatus = Schemas['PlanningStatus'];
export type PlanningRun = Schemas['PlanningRun'];
export type GeneratedShifts = Schemas['GeneratedShifts'];
export type RosterPreview = Schemas['RosterPreview'];
export type RosterInput = Schemas['RosterInput'];
export type Publication = Schemas['Publication'];

export function getPlanningStatus(query: StationPeriod): Promise<PlanningStatus> {
  return callApi('get', '/planning/status', { query });
}

export function generateShifts(body: StationPeriod): Promise<GeneratedShifts> {
  return callApi('post', '/planning/shifts', { body });
}

export function previewRoster(query: StationPeriod): Promise<RosterPreview> {
  return callApi('get', '/planning/roster', { query });
}

export function applyRoster(body: RosterInput): Promise<PlanningRun> {
  return callApi('post', '/planning/roster', { body });
}

export function undoPlanningRun(id: string): Promise<void> {
  return callApi('post', '/planning/runs/{id}/undo', { path: { id } });
}

export function publishPeriod(body: StationPeriod): Promise<Publication> {
  return callApi('post', '/planning/publish', { body });
}
