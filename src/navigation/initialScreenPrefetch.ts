import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { Linking } from 'react-native';
import { createDashboardQuery } from '../hooks/dashboard';
import type { QueryDefinition } from '../hooks/queryTypes';
import { stationsQuery } from '../hooks/stations';
import { getSelectedStationId } from '../hooks/useStationFilter';
import { listCalendarQueries } from '../screens/calendar/calendarQueries';
import { queryClient } from '../services/queryClient';
import { getMembership, type Membership } from '../store/sessionStore';
import { linking } from './linking';

/** Enough to read the device's storage. A slower response arrives behind the screen's skeleton. */
const PREFETCH_TIMEOUT_MS = 30;
const URL_PREFIX = /^(tocsin:\/\/|https?:\/\/[^/]+)/;

function listQueries(path: string, membership: Membership): QueryDefinition<unknown>[] {
  const state = getStateFromPath(path, linking.config);
  const route = state && findFocusedRoute(state);
  if (route?.name === 'Calendar') return listCalendarQueries(route.params, membership);
  if (route?.name === 'Home')
    return [createDashboardQuery(getSelectedStationId(membership.member))];
  return [];
}

async function prefetchQueries(membership: Membership): Promise<void> {
  const url = (await Linking.getInitialURL()) ?? '';
  const queries = [...listQueries(url.replace(URL_PREFIX, ''), membership), stationsQuery];
  await Promise.all(queries.map(query => queryClient.prefetchQuery(query)));
}

/** Loads the data of the screen that the app opens on, so that its first render has content. */
export async function prefetchInitialScreen(): Promise<void> {
  const membership = getMembership();
  if (!membership) return;
  const timeout = new Promise<void>(resolve => setTimeout(resolve, PREFETCH_TIMEOUT_MS));
  await Promise.race([prefetchQueries(membership), timeout]);
}
