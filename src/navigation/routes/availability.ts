import { lazy } from 'react';
import { OFFICER_ROLES } from '../../utils/permissions';
import type { RouteTable } from '../routeDefinition';

export type AvailabilityRouteParams = {
  Availability: { date?: string } | undefined;
  WeeklyAvailability: undefined;
  TeamAvailability: { date?: string; stationId?: string } | undefined;
  AvailabilityDeadlines: undefined;
  AvailabilityDeadline: { deadlineId: string };
};

export const availabilityRoutes: RouteTable<AvailabilityRouteParams> = {
  Availability: {
    path: 'availability',
    component: lazy(() => import('../../screens/availability/AvailabilityScreen')),
    destination: {
      labelKey: 'availability.title',
      icon: 'calendar-check-outline',
      group: 'schedule',
    },
  },
  WeeklyAvailability: {
    path: 'availability/weekly',
    component: lazy(() => import('../../screens/availability/WeeklyAvailabilityScreen')),
  },
  TeamAvailability: {
    path: 'availability/team',
    component: lazy(() => import('../../screens/availability/TeamAvailabilityScreen')),
    roles: OFFICER_ROLES,
  },
  AvailabilityDeadlines: {
    path: 'availability/deadlines',
    component: lazy(() => import('../../screens/availabilityDeadlines/DeadlinesScreen')),
    roles: OFFICER_ROLES,
  },
  AvailabilityDeadline: {
    path: 'availability/deadlines/:deadlineId',
    component: lazy(() => import('../../screens/availabilityDeadlines/DeadlineScreen')),
    roles: OFFICER_ROLES,
  },
};
