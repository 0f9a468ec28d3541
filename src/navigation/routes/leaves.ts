import { lazy } from 'react';
import type { RouteTable } from '../routeDefinition';

export type LeaveRouteParams = {
  Leaves: undefined;
  NewLeave: undefined;
  Leave: { leaveId: string };
};

export const leaveRoutes: RouteTable<LeaveRouteParams> = {
  Leaves: {
    path: 'leaves',
    component: lazy(() => import('../../screens/leaves/LeavesScreen')),
    destination: { labelKey: 'leaves.title', icon: 'bag-suitcase-outline', group: 'schedule' },
  },
  NewLeave: {
    path: 'leaves/new',
    component: lazy(() => import('../../screens/leaves/NewLeaveScreen')),
  },
  Leave: {
    path: 'leaves/:leaveId',
    component: lazy(() => import('../../screens/leaves/LeaveScreen')),
  },
};
