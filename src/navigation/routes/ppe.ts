import { lazy } from 'react';
import { OFFICER_ROLES } from '../../utils/permissions';
import type { RouteTable } from '../routeDefinition';

export type PpeRouteParams = {
  Ppe: undefined;
  PpeSet: { memberId: string };
  PpeItem: { itemId: string };
  NewPpeItem: { memberId?: string; type?: string } | undefined;
  EditPpeItem: { itemId: string };
  PpeRetirements: undefined;
};

export const ppeRoutes: RouteTable<PpeRouteParams> = {
  Ppe: {
    path: 'ppe',
    component: lazy(() => import('../../screens/ppe/PpeScreen')),
    destination: { labelKey: 'ppe.title', icon: 'account-hard-hat-outline', group: 'equipment' },
  },
  PpeSet: {
    path: 'members/:memberId/ppe',
    component: lazy(() => import('../../screens/ppe/PpeSetScreen')),
  },
  PpeItem: {
    path: 'ppe/:itemId',
    component: lazy(() => import('../../screens/ppe/PpeItemScreen')),
  },
  NewPpeItem: {
    path: 'ppe/new',
    component: lazy(() => import('../../screens/ppe/NewPpeItemScreen')),
    roles: OFFICER_ROLES,
  },
  EditPpeItem: {
    path: 'ppe/:itemId/edit',
    component: lazy(() => import('../../screens/ppe/EditPpeItemScreen')),
    roles: OFFICER_ROLES,
  },
  PpeRetirements: {
    path: 'ppe/retirements',
    component: lazy(() => import('../../screens/ppe/PpeRetirementsScreen')),
    roles: OFFICER_ROLES,
  },
};
