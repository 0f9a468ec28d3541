import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getInspection,
  listInspections,
  type Inspection,
  type TargetReference,
} from '../services/inspections';
import { toDepartmentTime } from '../utils/departmentTime';
import { useMembership } from './useMembership';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { usePendingWrites } from './writeQueue';

const PAGE_SIZE = 20;

export function useInspections({ targetType, targetId }: TargetReference): PagedQuery<Inspection> {
  return usePagedQuery({
    queryKey: ['inspections', 'list', targetId],
    fetchPage: cursor => listInspections({ targetType, targetId, cursor, limit: PAGE_SIZE }),
  });
}

export function useInspection(id: string): UseQueryResult<Inspection> {
  return useQuery({ queryKey: ['inspections', id], queryFn: () => getInspection(id) });
}

/** The inspections still in the write queue, the latest first. They have no `targetName`. */
export function usePendingInspections(): Inspection[] {
  const { member, department } = useMembership();
  return usePendingWrites('put', '/inspections/{id}')
    .map(({ id, body, queuedAt }) => {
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
    })
    .reverse();
}
