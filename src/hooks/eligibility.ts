import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listSlotCandidates, type CandidateEvaluation } from '../services/eligibility';

/** The live topics whose changes can alter who is eligible. */
export const ELIGIBILITY_META = {
  topics: ['shifts', 'availability', 'leaves', 'members', 'certifications', 'departments'],
};

export function useSlotCandidates(
  slotId: string,
  allStations = false,
): UseQueryResult<CandidateEvaluation> {
  return useQuery({
    queryKey: ['shifts', 'candidates', slotId, allStations],
    queryFn: () => listSlotCandidates(slotId, allStations),
    meta: ELIGIBILITY_META,
  });
}
