import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { createDashboardQuery } from '../hooks/dashboard';
import type { QueryDefinition } from '../hooks/queryTypes';
import { stationsQuery } from '../hooks/stations';
import { getSelectedStationId } from '../hooks/useStationFilter';
import { listCalendarQueries } from '../screens/calendar/calendarQueries';
import { queryClient } from '../services/queryClient';
import { getMembership, type Membership } from '../store/sessionStore';
import { dashboardRoutes } from './routes/dashboard';
import { shiftRoutes } from './routes/shifts';

const SCREEN_PATHS = { Home: dashboardRoutes.Home.path, Calendar: shiftRoutes.Calendar.path };
const URL_PREFIX = /^(tocsin:\/\/|https?:\/\/[^/]+)/;

function listQueries(path: string, membership: Membership): QueryDefinition<unknown>[] {
  const state = getStateFromPath(path, { screens: SCREEN_PATHS });
  const route = state && findFocusedRoute(state);
  if (route?.name === 'Calendar') return listCalendarQueries(route.params, membership);
  if (route?.name === 'Home')
    return [createDashboardQuery(getSelectedStationId(membership.member))];
  return [];
}

/** Loads the data of the screen that `url` opens, so that its first render has content. */
export async function prefetchInitialScreen(url: string): Promise<void> {
  const membership = getMembership();
  if (!membership) return;
  const queries = [...listQueries(url.replace(URL_PREFIX, ''), membership), stationsQuery];
  await Promise.all(queries.map(query => queryClient.prefetchQuery(query)));
}
