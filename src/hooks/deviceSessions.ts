import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  listDeviceSessions,
  revokeDeviceSession,
  type DeviceSession,
} from '../services/deviceSessions';
import type { Mutation } from './queryTypes';

export function useDeviceSessions(): UseQueryResult<DeviceSession[]> {
  return useQuery({ queryKey: ['sessions'], queryFn: listDeviceSessions, staleTime: 0 });
}

export function useRevokeDeviceSession(): Mutation<string> {
  return useMutation({ mutationFn: revokeDeviceSession });
}
