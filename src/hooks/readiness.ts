import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listStationReadiness, type StationReadiness } from '../services/readiness';

export function useStationReadiness(): UseQueryResult<StationReadiness[]> {
  return useQuery({
    queryKey: ['shifts', 'readiness'],
    queryFn: listStationReadiness,
    meta: { topics: ['assets', 'certifications', 'leaves', 'members', 'ppe', 'stations'] },
  });
}
