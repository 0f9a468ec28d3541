import { callApi } from './apiClient';
import type { Page, QueryParameters, Schemas } from './apiTypes';

export type ComplianceSummary = Schemas['ComplianceSummary'];
export type MatrixRow = Schemas['TrainingMatrixRow'];
export type MatrixCell = Schemas['TrainingMatrixCell'];
export type MatrixQuery = QueryParameters<'get', '/training-matrix'>;

export function getComplianceSummary(stationId: string | undefined): Promise<ComplianceSummary> {
  return callApi('get', '/training-compliance', { query: { stationId } });
}

export function listMatrixRows(query: MatrixQuery): Promise<Page<MatrixRow>> {
  return callApi('get', '/training-matrix', { query });
}
