import { callApi } from './apiClient';
import type { Page, QueryParameters, Schemas } from './apiTypes';

export type PpeItem = Schemas['PpeItem'];
export type PpeType = Schemas['PpeType'];
export type PpeSet = Schemas['PpeSet'];
export type PpeEvent = Schemas['PpeEvent'];
export type PpeEventType = Schemas['PpeEventType'];
export type PpeEventBatch = Schemas['PpeEventBatch'];
export type PpeSummary = Schemas['PpeSummary'];
export type RetirementYear = Schemas['PpeRetirementYear'];
export type NewPpeItem = Schemas['NewPpeItem'];
export type PpeItemUpdate = Schemas['PpeItemChanges'] & { id: string };
export type PpeQuery = QueryParameters<'get', '/ppe'>;
export type PpeSetQuery = QueryParameters<'get', '/ppe-sets'>;

export function listPpeItems(query: PpeQuery): Promise<Page<PpeItem>> {
  return callApi('get', '/ppe', { query });
}

export function getPpeItem(id: string): Promise<PpeItem> {
  return callApi('get', '/ppe/{id}', { path: { id } });
}

export function createPpeItem(body: NewPpeItem): Promise<PpeItem> {
  return callApi('post', '/ppe', { body });
}

export function updatePpeItem({ id, ...body }: PpeItemUpdate): Promise<PpeItem> {
  return callApi('patch', '/ppe/{id}', { path: { id }, body });
}

export async function listPpeEvents(id: string): Promise<PpeEvent[]> {
  return (await callApi('get', '/ppe/{id}/events', { path: { id } })).items;
}

export function recordPpeEvents(body: PpeEventBatch): Promise<Page<PpeItem>> {
  return callApi('post', '/ppe-events', { body });
}

export function deletePpeCleaning(id: string): Promise<void> {
  return callApi('delete', '/ppe-events/{id}', { path: { id } });
}

export function listPpeSets(query: PpeSetQuery): Promise<Page<PpeSet>> {
  return callApi('get', '/ppe-sets', { query });
}

export function getPpeSet(id: string): Promise<PpeSet> {
  return callApi('get', '/ppe-sets/{id}', { path: { id } });
}

export function getPpeSummary(stationId: string | undefined): Promise<PpeSummary> {
  return callApi('get', '/ppe-summary', { query: { stationId } });
}

export async function listRetirementYears(
  stationId: string | undefined,
): Promise<RetirementYear[]> {
  return (await callApi('get', '/ppe-retirements', { query: { stationId } })).items;
}
