import { lazy } from 'react';
import type { PREVENTION_TABS } from '../../constants/prevention';
import { PREVENTION_ROLES } from '../../utils/permissions';
import type { RouteTable } from '../routeDefinition';

export type PreventionView = 'all' | 'due' | 'deficiencies' | 'unusable';

export type PreventionRouteParams = {
  Prevention: { tab?: (typeof PREVENTION_TABS)[number]; view?: PreventionView } | undefined;
  NewBuilding: undefined;
  Building: { buildingId: string };
  EditBuilding: { buildingId: string };
  NewResponsePlan: { buildingId?: string } | undefined;
  ResponsePlan: { planId: string };
  EditResponsePlan: { planId: string };
};

export const preventionRoutes: RouteTable<PreventionRouteParams> = {
  Prevention: {
    path: 'prevention',
    component: lazy(() => import('../../screens/prevention/PreventionScreen')),
    destination: { labelKey: 'prevention.title', icon: 'shield-home-outline', group: 'territory' },
  },
  NewBuilding: {
    path: 'buildings/new',
    component: lazy(() => import('../../screens/prevention/NewBuildingScreen')),
    roles: PREVENTION_ROLES,
  },
  Building: {
    path: 'buildings/:buildingId',
    component: lazy(() => import('../../screens/prevention/BuildingScreen')),
  },
  EditBuilding: {
    path: 'buildings/:buildingId/edit',
    component: lazy(() => import('../../screens/prevention/EditBuildingScreen')),
    roles: PREVENTION_ROLES,
  },
  NewResponsePlan: {
    path: 'plans/new',
    component: lazy(() => import('../../screens/responsePlans/NewPlanScreen')),
    roles: PREVENTION_ROLES,
  },
  ResponsePlan: {
    path: 'plans/:planId',
    component: lazy(() => import('../../screens/responsePlans/PlanScreen')),
  },
  EditResponsePlan: {
    path: 'plans/:planId/edit',
    component: lazy(() => import('../../screens/responsePlans/EditPlanScreen')),
    roles: PREVENTION_ROLES,
  },
};
