import { lazy } from 'react';
import type { TargetType } from '../../services/inspections';
import type { RouteTable } from '../routeDefinition';

const CHECKLIST_EDITOR_ROLES = ['admin', 'officer', 'prevention'] as const;

export type InspectionRouteParams = {
  /** Several comma-separated `targetIds` are inspected one after the other. */
  NewInspection: { targetType: TargetType; targetIds: string };
  Inspection: { inspectionId: string };
  Inspections: { targetType: TargetType; targetId: string };
  Checklists: { targetType?: TargetType } | undefined;
  /** Without a `checklistId`, creates a checklist. */
  EditChecklist: { targetType: TargetType; checklistId?: string };
};

export const inspectionRoutes: RouteTable<InspectionRouteParams> = {
  NewInspection: {
    path: 'inspect/:targetType(asset|ppe|building|water_point)/:targetIds',
    component: lazy(() => import('../../screens/inspections/NewInspectionScreen')),
  },
  Inspection: {
    path: 'inspections/:inspectionId',
    component: lazy(() => import('../../screens/inspections/InspectionScreen')),
  },
  Inspections: {
    path: 'inspections/:targetType/:targetId',
    component: lazy(() => import('../../screens/inspections/InspectionsScreen')),
  },
  Checklists: {
    path: 'checklists',
    component: lazy(() => import('../../screens/checklists/ChecklistsScreen')),
    roles: CHECKLIST_EDITOR_ROLES,
  },
  EditChecklist: {
    path: 'checklists/:targetType(asset|ppe|building|water_point)/edit',
    component: lazy(() => import('../../screens/checklists/EditChecklistScreen')),
    roles: CHECKLIST_EDITOR_ROLES,
  },
};
