import { lazy } from 'react';
import type { RouteTable } from '../routeDefinition';

export type DashboardRouteParams = { Home: undefined };

export const dashboardRoutes: RouteTable<DashboardRouteParams> = {
  Home: {
    path: '',
    component: lazy(() => import('../../screens/dashboard/DashboardScreen')),
    destination: {
      labelKey: 'common.navigation.home',
      icon: 'home-variant-outline',
      group: 'schedule',
      isTab: true,
    },
  },
};
