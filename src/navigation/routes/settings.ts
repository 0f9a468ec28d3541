import { lazy } from 'react';
import type { RouteTable } from '../routeDefinition';

export type SettingsRouteParams = {
  Settings: undefined;
  NotificationSettings: undefined;
  CalendarFeed: undefined;
};

export const settingsRoutes: RouteTable<SettingsRouteParams> = {
  Settings: {
    path: 'settings',
    component: lazy(() => import('../../screens/settings/SettingsScreen')),
    destination: { labelKey: 'settings.title', icon: 'cog-outline', group: 'management' },
  },
  NotificationSettings: {
    path: 'settings/notifications',
    component: lazy(() => import('../../screens/settings/NotificationSettingsScreen')),
  },
  CalendarFeed: {
    path: 'settings/calendar',
    component: lazy(() => import('../../screens/calendarFeed/CalendarFeedScreen')),
  },
};
