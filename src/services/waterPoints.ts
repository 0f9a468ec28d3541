import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';
import { fetchAllPages } from './pagination';

export type WaterPoint = Schemas['WaterPoint'];
export type NewWaterPoint = Schemas['NewWaterPoint'];
export type WaterPointUpdate = Schemas['WaterPointChanges'] & { id: string };
export type WaterPointReturn = Schemas['DeficiencyCorrection'] & { id: string };
export type FlowTest = Schemas['FlowTest'];
export type NewFlowTest = Schemas['NewFlowTest'];

export function listAllWaterPoints(archived?: 'true'): Promise<WaterPoint[]> {
  return fetchAllPages(page => callApi('get', '/water-points', { query: { ...page, archived } }));
}

export function getWaterPoint(id: string): Promise<WaterPoint> {
  return callApi('get', '/water-points/{id}', { path: { id } });
}

export function createWaterPoint(body: NewWaterPoint): Promise<WaterPoint> {
  return callApi('post', '/water-points', { body });
}

export function updateWaterPoint({ id, ...body }: WaterPointUpdate): Promise<WaterPoint> {
  return callApi('patch', '/water-points/{id}', { path: { id }, body });
}

export function returnWaterPointToService({ id, ...body }: WaterPointReturn): Promise<WaterPoint> {
  return callApi('post', '/water-points/{id}/return-to-service', { path: { id }, body });
}

export async function listFlowTests(id: string): Promise<FlowTest[]> {
  return (await callApi('get', '/water-points/{id}/flow-tests', { path: { id } })).items;
}

export function createFlowTest(id: string, body: NewFlowTest): Promise<FlowTest> {
  return callApi('post', '/water-points/{id}/flow-tests', { path: { id }, body });
}

export function deleteFlowTest(id: string, flowTestId: string): Promise<void> {
  return callApi('delete', '/water-points/{id}/flow-tests/{flowTestId}', {
    path: { id, flowTestId },
  });
}
