import { lazy } from 'react';
import { IMPORT_ROLES } from '../../utils/importPermissions';
import type { RouteTable } from '../routeDefinition';

export type ImportRouteParams = {
  Imports: undefined;
  Import: { entityType: string };
};

export const importRoutes: RouteTable<ImportRouteParams> = {
  Imports: {
    path: 'imports',
    component: lazy(() => import('../../screens/imports/ImportsScreen')),
    roles: IMPORT_ROLES,
  },
  Import: {
    path: 'imports/:entityType',
    component: lazy(() => import('../../screens/imports/ImportScreen')),
    roles: IMPORT_ROLES,
  },
};
