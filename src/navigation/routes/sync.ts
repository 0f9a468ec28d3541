import { lazy } from 'react';
import type { RouteTable } from '../routeDefinition';

export type SyncRouteParams = { Sync: undefined };

export const syncRoutes: RouteTable<SyncRouteParams> = {
  Sync: { path: 'sync', component: lazy(() => import('../../screens/sync/SyncScreen')) },
};
