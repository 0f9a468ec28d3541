import { lazy } from 'react';
import { OFFICER_ROLES } from '../../utils/permissions';
import type { RouteTable } from '../routeDefinition';

type MonthParams = { date?: string; stationId?: string } | undefined;

export type PlanningRouteParams = {
  Planning: MonthParams;
  RosterPreview: MonthParams;
  Rotations: { tab?: 'rotations' | 'teams' } | undefined;
  NewRotation: { stationId?: string } | undefined;
  EditRotation: { rotationId: string };
};

export const planningRoutes: RouteTable<PlanningRouteParams> = {
  Planning: {
    path: 'calendar/planning',
    component: lazy(() => import('../../screens/planning/PlanningScreen')),
    roles: OFFICER_ROLES,
  },
  RosterPreview: {
    path: 'calendar/planning/roster',
    component: lazy(() => import('../../screens/planning/RosterPreviewScreen')),
    roles: OFFICER_ROLES,
  },
  Rotations: {
    path: 'rotations',
    component: lazy(() => import('../../screens/rotations/RotationsScreen')),
    roles: OFFICER_ROLES,
  },
  NewRotation: {
    path: 'rotations/new',
    component: lazy(() => import('../../screens/rotations/NewRotationScreen')),
    roles: OFFICER_ROLES,
  },
  EditRotation: {
    path: 'rotations/:rotationId',
    component: lazy(() => import('../../screens/rotations/EditRotationScreen')),
    roles: OFFICER_ROLES,
  },
};
