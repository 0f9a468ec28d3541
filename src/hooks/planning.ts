import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  applyRoster,
  generateShifts,
  getPlanningStatus,
  previewRoster,
  publishPeriod,
  undoPlanningRun,
  type GeneratedShifts,
  type PlanningRun,
  type PlanningStatus,
  type Publication,
  type RosterInput,
  type RosterPreview,
  type StationPeriod,
} from '../services/planning';
import { queryClient } from '../services/queryClient';
import type { Mutation } from './queryTypes';

const STATUS_KEY = ['shifts', 'planningStatus'] as const;

/** A step stays pending until the status has reloaded, so that it is not offered twice. */
function refetchStatus(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: STATUS_KEY });
}

export function usePlanningStatus(period: StationPeriod): UseQueryResult<PlanningStatus> {
  return useQuery({
    queryKey: [...STATUS_KEY, period],
    queryFn: () => getPlanningStatus(period),
    meta: { topics: ['rotations', 'shiftTemplates'], isTransient: true },
  });
}

/** Ignores live updates, so that the proposal does not change while an officer reviews it. */
export function useRosterPreview(period: StationPeriod): UseQueryResult<RosterPreview> {
  return useQuery({
    queryKey: ['rosterPreview', period],
    queryFn: () => previewRoster(period),
    staleTime: Infinity,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export function useGenerateShifts(): Mutation<StationPeriod, GeneratedShifts> {
  return useMutation({ mutationFn: generateShifts, onSuccess: refetchStatus });
}

export function useApplyRoster(): Mutation<RosterInput, PlanningRun> {
  return useMutation({ mutationFn: applyRoster, onSuccess: refetchStatus });
}

export function useUndoPlanningRun(): Mutation<string> {
  return useMutation({ mutationFn: undoPlanningRun, onSuccess: refetchStatus });
}

export function usePublishPeriod(): Mutation<StationPeriod, Publication> {
  return useMutation({ mutationFn: publishPeriod, onSuccess: refetchStatus });
}
