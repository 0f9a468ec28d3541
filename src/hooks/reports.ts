import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getReport, type Report, type ReportKind, type ReportQuery } from '../services/reports';

const TOPICS_BY_KIND: Record<ReportKind, string[]> = {
  compliance: ['members', 'training', 'certifications'],
  hours: ['members', 'shifts', 'training', 'activities'],
  maintenance: ['assets', 'inspections'],
  training: ['members', 'training'],
  ppe: ['members', 'ppe'],
  prevention: ['buildings', 'waterPoints', 'inspections', 'deficiencies'],
};

export function useReport(kind: ReportKind, query: ReportQuery): UseQueryResult<Report> {
  return useQuery({
    queryKey: ['reports', kind, query],
    queryFn: () => getReport(kind, query),
    meta: { topics: TOPICS_BY_KIND[kind] },
  });
}
