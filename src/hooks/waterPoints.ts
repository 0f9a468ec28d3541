import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { FORM_MUTATION } from '../services/queryClient';
import {
  createFlowTest,
  createWaterPoint,
  deleteFlowTest,
  getWaterPoint,
  listAllWaterPoints,
  listFlowTests,
  returnWaterPointToService,
  updateWaterPoint,
  type FlowTest,
  type NewFlowTest,
  type NewWaterPoint,
  type WaterPoint,
  type WaterPointReturn,
  type WaterPointUpdate,
} from '../services/waterPoints';
import { applyPendingToWaterPoint } from '../utils/pendingInspections';
import { usePendingInspections } from './inspections';
import type { Mutation, QueryDefinition } from './queryTypes';
import { useListedRecord, type RecordQuery } from './useListedRecord';

/** The whole list: the map clusters it, and it must be searchable offline. */
export function createWaterPointsQuery(archived?: 'true'): QueryDefinition<WaterPoint[]> {
  return {
    queryKey: ['waterPoints', 'list', { archived }],
    queryFn: () => listAllWaterPoints(archived),
  };
}

export function useWaterPoints(archived?: 'true'): UseQueryResult<WaterPoint[]> {
  const pendingInspections = usePendingInspections();
  const select = useCallback(
    (points: WaterPoint[]) =>
      points.map(point => applyPendingToWaterPoint(point, pendingInspections)),
    [pendingInspections],
  );
  return useQuery({ ...createWaterPointsQuery(archived), select });
}

export function useWaterPoint(id: string): RecordQuery<WaterPoint> {
  const pendingInspections = usePendingInspections();
  const { data, ...query } = useListedRecord(id, getWaterPoint, createWaterPointsQuery());
  return { ...query, data: data && applyPendingToWaterPoint(data, pendingInspections) };
}

export function useCreateWaterPoint(): Mutation<NewWaterPoint, WaterPoint> {
  return useMutation({ mutationFn: createWaterPoint, meta: FORM_MUTATION });
}

export function useUpdateWaterPoint(): Mutation<WaterPointUpdate, WaterPoint> {
  return useMutation({ mutationFn: updateWaterPoint, meta: FORM_MUTATION });
}

export function useReturnWaterPointToService(): Mutation<WaterPointReturn, WaterPoint> {
  return useMutation({ mutationFn: returnWaterPointToService, meta: FORM_MUTATION });
}

export function useFlowTests(waterPointId: string): UseQueryResult<FlowTest[]> {
  return useQuery({
    queryKey: ['waterPoints', waterPointId, 'flowTests'],
    queryFn: () => listFlowTests(waterPointId),
  });
}

export function useCreateFlowTest(waterPointId: string): Mutation<NewFlowTest, FlowTest> {
  return useMutation({
    mutationFn: body => createFlowTest(waterPointId, body),
    meta: FORM_MUTATION,
  });
}

export function useDeleteFlowTest(waterPointId: string): Mutation<string, void> {
  return useMutation({ mutationFn: flowTestId => deleteFlowTest(waterPointId, flowTestId) });
}
