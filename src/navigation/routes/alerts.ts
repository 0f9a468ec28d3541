import { lazy } from 'react';
import type { RouteTable } from '../routeDefinition';

export type AlertRouteParams = { Alerts: undefined };

export const alertRoutes: RouteTable<AlertRouteParams> = {
  Alerts: { path: 'alerts', component: lazy(() => import('../../screens/alerts/AlertsScreen')) },
};
