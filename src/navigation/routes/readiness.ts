import { lazy } from 'react';
import { OFFICER_ROLES } from '../../utils/permissions';
import type { RouteTable } from '../routeDefinition';

export type ReadinessRouteParams = { Readiness: undefined };

export const readinessRoutes: RouteTable<ReadinessRouteParams> = {
  Readiness: {
    path: 'readiness',
    component: lazy(() => import('../../screens/readiness/ReadinessScreen')),
    roles: OFFICER_ROLES,
  },
};
