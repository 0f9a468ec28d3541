import { lazy } from 'react';
import type { ReportKind } from '../../services/reports';
import { OFFICER_ROLES } from '../../utils/permissions';
import type { RouteTable } from '../routeDefinition';

export type ReportRouteParams = {
  Reports: { kind?: ReportKind; from?: string; to?: string } | undefined;
  MemberHoursReport: { memberId: string; from?: string; to?: string; stationId?: string };
};

export const reportRoutes: RouteTable<ReportRouteParams> = {
  Reports: {
    path: 'reports',
    component: lazy(() => import('../../screens/reports/ReportsScreen')),
    roles: ['admin', 'officer', 'prevention'],
    destination: { labelKey: 'reports.title', icon: 'chart-box-outline', group: 'management' },
  },
  MemberHoursReport: {
    path: 'reports/hours/:memberId',
    component: lazy(() => import('../../screens/reports/MemberHoursReportScreen')),
    roles: OFFICER_ROLES,
  },
};
