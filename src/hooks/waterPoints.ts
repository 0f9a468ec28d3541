import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Schemas } from '../services/apiTypes';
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
  type WaterPointUpdate,
} from '../services/waterPoints';
import type { Mutation, QueryDefinition } from './queryTypes';
import { useListedRecord, type RecordQuery } from './useListedRecord';
import { usePendingWrites, type PendingWrite } from './writeQueue';

/** The whole list: the map clusters it, and it must be searchable offline. */
export function createWaterPointsQuery(archived?: 'true'): QueryDefinition<WaterPoint[]> {
  return {
    queryKey: ['waterPoints', 'list', { archived }],
    queryFn: () => listAllWaterPoints(archived),
  };
}

/** A point that failed offline must not still read "usable" on the inspector's device. */
function applyPendingFailure(
  point: WaterPoint,
  writes: PendingWrite<Schemas['InspectionInput']>[],
): WaterPoint {
  const failures = writes.filter(
    ({ body }) => body.targetId === point.id && body.result === 'fail',
  );
  if (failures.length === 0 || point.status === 'out_of_service') return point;
  const isRestricted = failures.every(({ body }) => body.details?.failureStatus === 'restricted');
  return { ...point, status: isRestricted ? 'restricted' : 'out_of_service' };
}

export function useWaterPoints(archived?: 'true'): UseQueryResult<WaterPoint[]> {
  const pendingWrites = usePendingWrites('put', '/inspections/{id}');
  const select = useCallback(
    (points: WaterPoint[]) => points.map(point => applyPendingFailure(point, pendingWrites)),
    [pendingWrites],
  );
  return useQuery({ ...createWaterPointsQuery(archived), select });
}

export function useWaterPoint(id: string): RecordQuery<WaterPoint> {
  const pendingWrites = usePendingWrites('put', '/inspections/{id}');
  const { data, ...query } = useListedRecord(id, getWaterPoint, createWaterPointsQuery());
  return { ...query, data: data && applyPendingFailure(data, pendingWrites) };
}

export function useCreateWaterPoint(): Mutation<NewWaterPoint, WaterPoint> {
  return useMutation({ mutationFn: createWaterPoint, meta: FORM_MUTATION });
}

export function useUpdateWaterPoint(): Mutation<WaterPointUpdate, WaterPoint> {
  return useMutation({ mutationFn: updateWaterPoint, meta: FORM_MUTATION });
}

export function useReturnWaterPointToService(): Mutation<string, WaterPoint> {
  return useMutation({ mutationFn: returnWaterPointToService });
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
