import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createMaintenanceRecord,
  deleteMaintenanceRecord,
  deleteSchedule,
  listMaintenanceRecords,
  saveSchedule,
  type MaintenanceRecord,
  type NewMaintenanceRecord,
  type ScheduleInput,
} from '../services/maintenance';
import { FORM_MUTATION } from '../services/queryClient';
import type { Mutation } from './queryTypes';

export function useSaveSchedule(): Mutation<ScheduleInput> {
  return useMutation({ mutationFn: saveSchedule, meta: FORM_MUTATION });
}

export function useDeleteSchedule(): Mutation<string> {
  return useMutation({ mutationFn: deleteSchedule });
}

export function useMaintenanceRecords(assetId: string): UseQueryResult<MaintenanceRecord[]> {
  return useQuery({
    queryKey: ['assets', assetId, 'records'],
    queryFn: () => listMaintenanceRecords(assetId),
  });
}

export function useCreateMaintenanceRecord(): Mutation<NewMaintenanceRecord> {
  return useMutation({ mutationFn: createMaintenanceRecord, meta: FORM_MUTATION });
}

export function useDeleteMaintenanceRecord(): Mutation<string> {
  return useMutation({ mutationFn: deleteMaintenanceRecord });
}
