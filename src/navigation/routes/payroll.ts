import { lazy } from 'react';
import { OFFICER_ROLES } from '../../utils/permissions';
import type { RouteTable } from '../routeDefinition';

export type HoursTab = 'own' | 'team' | 'activities';

export type PayrollRouteParams = {
  Hours: { tab?: HoursTab; date?: string } | undefined;
  MemberTimesheet: { memberId: string; date?: string };
  NewActivity: undefined;
  Activity: { activityId: string };
  EditActivity: { activityId: string };
};

export const payrollRoutes: RouteTable<PayrollRouteParams> = {
  Hours: {
    path: 'hours',
    component: lazy(() => import('../../screens/timesheets/HoursScreen')),
    destination: { labelKey: 'timesheets.title', icon: 'clock-check-outline', group: 'staff' },
  },
  MemberTimesheet: {
    path: 'members/:memberId/timesheet',
    component: lazy(() => import('../../screens/timesheets/MemberTimesheetScreen')),
  },
  NewActivity: {
    path: 'activities/new',
    component: lazy(() => import('../../screens/activities/NewActivityScreen')),
    roles: OFFICER_ROLES,
  },
  Activity: {
    path: 'activities/:activityId',
    component: lazy(() => import('../../screens/activities/ActivityScreen')),
  },
  EditActivity: {
    path: 'activities/:activityId/edit',
    component: lazy(() => import('../../screens/activities/EditActivityScreen')),
    roles: OFFICER_ROLES,
  },
};
