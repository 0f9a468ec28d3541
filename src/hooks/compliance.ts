import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getComplianceSummary,
  listMatrixRows,
  type ComplianceSummary,
  type MatrixQuery,
  type MatrixRow,
} from '../services/compliance';
import { usePagedQuery, type PagedQuery, type PagedQueryDefinition } from './usePagedQuery';

const COMPLIANCE_META = { topics: ['certifications', 'members'] };

export function useComplianceSummary(
  stationId: string | undefined,
): UseQueryResult<ComplianceSummary> {
  return useQuery({
    queryKey: ['training', 'compliance', { stationId }],
    queryFn: () => getComplianceSummary(stationId),
    meta: COMPLIANCE_META,
  });
}

export function buildMatrixQuery(query: MatrixQuery): PagedQueryDefinition<MatrixRow> {
  return {
    queryKey: ['training', 'matrix', query],
    fetchPage: cursor => listMatrixRows({ ...query, cursor }),
    meta: COMPLIANCE_META,
  };
}

export function useTrainingMatrix(query: MatrixQuery): PagedQuery<MatrixRow> {
  return usePagedQuery(buildMatrixQuery(query));
}
