import { lazy } from 'react';
import type { ReportKind } from '../../services/reports';
import type { RouteTable } from '../routeDefinition';

export type ReportRouteParams = {
  Reports: { kind?: ReportKind; from?: string; to?: string } | undefined;
};

export const reportRoutes: RouteTable<ReportRouteParams> = {
  Reports: {
    path: 'reports',
    component: lazy(() => import('../../screens/reports/ReportsScreen')),
    roles: ['admin', 'officer', 'prevention'],
    destination: { labelKey: 'reports.title', icon: 'chart-box-outline', group: 'management' },
  },
};
