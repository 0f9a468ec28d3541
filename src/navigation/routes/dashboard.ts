import type { RouteTable } from '../routeDefinition';

export type DashboardRouteParams = { Home: undefined };

export const dashboardRoutes: RouteTable<DashboardRouteParams> = {
  Home: {
    path: '',
    destination: {
      labelKey: 'common.navigation.home',
      icon: 'home-variant-outline',
      group: 'schedule',
      isTab: true,
    },
  },
};
