import { lazy } from 'react';
import type { RouteTable } from '../routeDefinition';

export type ShellRouteParams = { More: undefined; NotFound: undefined };

export const shellRoutes: RouteTable<ShellRouteParams> = {
  More: { path: 'more', component: lazy(() => import('../../screens/shell/MoreScreen')) },
  NotFound: { path: '*', component: lazy(() => import('../../screens/shell/NotFoundScreen')) },
};
