import { lazy } from 'react';
import type { RouteTable } from '../routeDefinition';

export type ReplacementRouteParams = {
  Replacements: undefined;
  /** `view` shows the request and its timeline to a member who would otherwise see their offer. */
  Replacement: { replacementId: string; view?: 'request' };
};

export const replacementRoutes: RouteTable<ReplacementRouteParams> = {
  Replacements: {
    path: 'replacements',
    component: lazy(() => import('../../screens/replacements/ReplacementsScreen')),
    destination: {
      labelKey: 'replacements.title',
      icon: 'swap-horizontal',
      group: 'schedule',
      isTab: true,
    },
  },
  Replacement: {
    path: 'replacements/:replacementId',
    component: lazy(() => import('../../screens/replacements/ReplacementScreen')),
  },
};
