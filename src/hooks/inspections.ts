import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  getInspection,
  listInspections,
  type Inspection,
  type InspectionInput,
  type TargetReference,
} from '../services/inspections';
import type { Membership } from '../store/sessionStore';
import { toDepartmentTime } from '../utils/departmentTime';
import { listCachedRows, startWithListedRow } from './listedRow';
import { useMembership } from './useMembership';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { usePendingWrites, type PendingWrite } from './writeQueue';

const PAGE_SIZE = 20;

export function useInspections({ targetType, targetId }: TargetReference): PagedQuery<Inspection> {
  return usePagedQuery({
    queryKey: ['inspections', 'list', targetId],
    fetchPage: cursor => listInspections({ targetType, targetId, cursor, limit: PAGE_SIZE }),
  });
}

export function useInspection(id: string): UseQueryResult<Inspection> {
  return useQuery({
    queryKey: ['inspections', id],
    queryFn: () => getInspection(id),
    ...startWithListedRow(id, () => listCachedRows<Inspection>(['inspections', 'list'])),
  });
}

function toInspection(
  { id, body, queuedAt }: PendingWrite<InspectionInput>,
  { member, department }: Membership,
): Inspection {
  const savedAt = toDepartmentTime(queuedAt, department);
  return {
    checklistName: '',
    checklist: [],
    notes: '',
    photoKeys: [],
    details: {},
    ...body,
    id,
    targetName: '',
    inspectorId: member.id,
    inspectorName: member.displayName,
    inspectedAt: savedAt,
    editedAt: savedAt,
  };
}

export function useHasPendingInspection(targetId: string): boolean {
  return usePendingWrites('put', '/inspections/{id}').some(
    ({ body }) => body.targetId === targetId,
  );
}

/** The inspections still in the write queue, the latest first. They have no `targetName`. */
export function usePendingInspections(): Inspection[] {
  const membership = useMembership();
  const writes = usePendingWrites('put', '/inspections/{id}');
  return useMemo(
    () => writes.map(write => toInspection(write, membership)).reverse(),
    [writes, membership],
  );
}
