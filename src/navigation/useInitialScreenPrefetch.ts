import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { createDashboardQuery } from '../hooks/dashboard';
import type { QueryDefinition } from '../hooks/queryTypes';
import { stationsQuery } from '../hooks/stations';
import { getSelectedStationId } from '../hooks/useStationFilter';
import { getPlatform } from '../platform';
import { listCalendarQueries } from '../screens/calendar/calendarQueries';
import { queryClient } from '../services/queryClient';
import { getMembership, useSessionStore, type Membership } from '../store/sessionStore';
import { linking } from './linking';

/** Enough for the device's storage or a nearby server. After it, the screen shows its skeleton. */
const PREFETCH_TIMEOUT_MS = 100;
const URL_PREFIX = /^(tocsin:\/\/|https?:\/\/[^/]+)/;

function listQueries(path: string, membership: Membership): QueryDefinition<unknown>[] {
  const state = getStateFromPath(path, linking.config);
  const route = state && findFocusedRoute(state);
  if (route?.name === 'Calendar') return listCalendarQueries(route.params, membership);
  if (route?.name === 'Home')
    return [createDashboardQuery(getSelectedStationId(membership.member))];
  return [];
}

async function prefetchQueries(): Promise<void> {
  const membership = getMembership();
  if (!membership) return;
  const url = (await Linking.getInitialURL()) ?? '';
  const queries = [...listQueries(url.replace(URL_PREFIX, ''), membership), stationsQuery];
  await Promise.all(queries.map(query => queryClient.prefetchQuery(query)));
}

/**
 * Loads the data of the screen that the app opens on, so that its first render has content.
 * Returns true once the session is restored and that data has loaded or timed out.
 */
export function useInitialScreenPrefetch(): boolean {
  const isRestored = useSessionStore(state => state.isRestored);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isRestored) return undefined;
    const markReady = (): void => setIsReady(true);
    const timer = setTimeout(markReady, PREFETCH_TIMEOUT_MS);
    prefetchQueries().then(markReady, getPlatform().reportError);
    return () => clearTimeout(timer);
  }, [isRestored]);

  return isReady;
}
