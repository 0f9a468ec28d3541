import { useMutation } from '@tanstack/react-query';
import {
  deleteTrainingRecord,
  listTrainingRecords,
  type AttendanceInput,
  type TrainingRecord,
} from '../services/trainingRecords';
import type { Mutation } from './queryTypes';
import { usePagedQuery, type PagedQuery, type PagedQueryDefinition } from './usePagedQuery';
import { usePendingWrites, type PendingWrite } from './writeQueue';

export function buildTrainingRecordsQuery(memberId: string): PagedQueryDefinition<TrainingRecord> {
  return {
    queryKey: ['training', 'records', memberId],
    fetchPage: cursor => listTrainingRecords({ memberId, cursor }),
  };
}

export function useTrainingRecords(memberId: string): PagedQuery<TrainingRecord> {
  return usePagedQuery(buildTrainingRecordsQuery(memberId));
}

export function useDeleteTrainingRecord(): Mutation<string> {
  return useMutation({ mutationFn: deleteTrainingRecord });
}

export function usePendingSheets(): PendingWrite<AttendanceInput>[] {
  return usePendingWrites('put', '/attendance-sheets/{id}');
}
