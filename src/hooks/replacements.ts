import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { i18n } from '../i18n';
import type { CandidateEvaluation } from '../services/eligibility';
import { FORM_MUTATION } from '../services/queryClient';
import {
  assignReplacement,
  claimSlot,
  createReplacement,
  getReplacement,
  getShiftReplacements,
  listReplacementCandidates,
  listReplacements,
  runReplacementAction,
  type NewReplacement,
  type Replacement,
  type ReplacementAction,
  type ReplacementDetail,
  type ReplacementQuery,
  type ShiftReplacements,
} from '../services/replacements';
import { showToast } from '../services/toast';
import { refetchAfterConflict } from './conflicts';
import { ELIGIBILITY_META } from './eligibility';
import type { Mutation, QueryDefinition } from './queryTypes';
import { usePagedQuery, type PagedQuery, type PagedQueryDefinition } from './usePagedQuery';

export function buildReplacementsQuery(query: ReplacementQuery): PagedQueryDefinition<Replacement> {
  return {
    queryKey: ['replacements', 'list', query],
    fetchPage: cursor => listReplacements({ ...query, cursor }),
  };
}

export function buildReplacementQuery(id: string): QueryDefinition<ReplacementDetail> {
  return {
    queryKey: ['replacements', id],
    queryFn: () => getReplacement(id),
    meta: ELIGIBILITY_META,
  };
}

export function useReplacements(query: ReplacementQuery): PagedQuery<Replacement> {
  return usePagedQuery(buildReplacementsQuery(query));
}

export function useReplacement(id: string): UseQueryResult<ReplacementDetail> {
  return useQuery(buildReplacementQuery(id));
}

export function buildShiftReplacementsQuery(shiftId: string): QueryDefinition<ShiftReplacements> {
  return {
    queryKey: ['replacements', 'shift', shiftId],
    queryFn: () => getShiftReplacements(shiftId),
    meta: ELIGIBILITY_META,
  };
}

export function useShiftReplacements(shiftId: string): UseQueryResult<ShiftReplacements> {
  return useQuery(buildShiftReplacementsQuery(shiftId));
}

export function useReplacementCandidates(
  id: string,
  allStations: boolean,
): UseQueryResult<CandidateEvaluation> {
  return useQuery({
    queryKey: ['replacements', id, 'candidates', allStations],
    queryFn: () => listReplacementCandidates(id, allStations),
    meta: ELIGIBILITY_META,
  });
}

export function useCreateReplacement(): Mutation<NewReplacement, Replacement> {
  return useMutation({ mutationFn: createReplacement, meta: FORM_MUTATION });
}

/** The toast belongs to the mutation because success usually unmounts the button that started it. */
function useRequestMutation<Input>(
  name: ReplacementAction | 'assign' | 'claim',
  mutationFn: (input: Input) => Promise<Replacement>,
): Mutation<Input, Replacement> {
  return useMutation({
    mutationFn,
    onSuccess: () => showToast({ message: i18n.t(`replacements.results.${name}`) }),
    onError: error => refetchAfterConflict(error, 'replacements'),
  });
}

/** Takes the request's id. */
export function useReplacementAction(action: ReplacementAction): Mutation<string, Replacement> {
  return useRequestMutation(action, (id: string) => runReplacementAction(id, action));
}

/** Takes the member's id. */
export function useAssignReplacement(id: string): Mutation<string, Replacement> {
  return useRequestMutation('assign', (memberId: string) => assignReplacement(id, memberId));
}

export function useClaimSlot(): Mutation<string, Replacement> {
  return useRequestMutation('claim', claimSlot);
}
