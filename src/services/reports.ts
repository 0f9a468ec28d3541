import { callApi } from './apiClient';
import type { QueryParameters, Schemas } from './apiTypes';

export type Report = Schemas['Report'];
export type ReportKind = Schemas['ReportKind'];
export type ReportColumn = Report['columns'][number];
export type ReportRow = Report['rows'][number];
export type ReportQuery = QueryParameters<'get', '/reports/{kind}'>;

export function getReport(kind: ReportKind, query: ReportQuery): Promise<Report> {
  return callApi('get', '/reports/{kind}', { path: { kind }, query });
}
