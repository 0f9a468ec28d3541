import { lazy } from 'react';
import { ADMIN_ROLES, PREVENTION_ROLES } from '../../utils/permissions';
import type { RouteTable } from '../routeDefinition';

export type WaterPointRouteParams = {
  NewWaterPoint: undefined;
  WaterPoint: { waterPointId: string };
  EditWaterPoint: { waterPointId: string };
  StreetMap: undefined;
};

export const waterPointRoutes: RouteTable<WaterPointRouteParams> = {
  NewWaterPoint: {
    path: 'water-points/new',
    component: lazy(() => import('../../screens/waterPoints/NewWaterPointScreen')),
    roles: PREVENTION_ROLES,
  },
  WaterPoint: {
    path: 'water-points/:waterPointId',
    component: lazy(() => import('../../screens/waterPoints/WaterPointScreen')),
  },
  EditWaterPoint: {
    path: 'water-points/:waterPointId/edit',
    component: lazy(() => import('../../screens/waterPoints/EditWaterPointScreen')),
    roles: PREVENTION_ROLES,
  },
  StreetMap: {
    path: 'street-map',
    component: lazy(() => import('../../screens/waterPoints/StreetMapScreen')),
    roles: ADMIN_ROLES,
  },
};
