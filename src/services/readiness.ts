import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type ReadinessIssue = Schemas['ReadinessIssue'];
export type StationReadiness = Schemas['StationReadiness'];

export async function listStationReadiness(): Promise<StationReadiness[]> {
  return (await callApi('get', '/readiness')).items;
}
