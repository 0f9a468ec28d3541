import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getPlatform } from '../platform';
import { useToday } from './useDepartmentTime';
import { useIsOnline } from './useIsOnline';
import { useStationFilter } from './useStationFilter';

/** Leaves the network and the JavaScript thread to the first screen. */
const START_DELAY_MS = 2000;
const REFRESH_INTERVAL_MS = 30 * 60_000;
/** Limits the runs that returning to the app starts. */
const MIN_INTERVAL_MS = 15 * 60_000;

/** Keeps on the device what the member needs offline, including screens that they never opened. */
export function useWorkingSetPrefetch(): void {
  const isOnline = useIsOnline();
  const today = useToday();
  const { stationId } = useStationFilter();

  useEffect(() => {
    if (!isOnline) return undefined;
    let lastRunAt = -Infinity;

    function prefetchIfDue(): void {
      if (!focusManager.isFocused() || Date.now() - lastRunAt < MIN_INTERVAL_MS) return;
      lastRunAt = Date.now();
      import('./workingSet')
        .then(({ prefetchWorkingSet }) => prefetchWorkingSet(today, stationId))
        .catch(getPlatform().reportError);
    }

    const startTimer = setTimeout(prefetchIfDue, START_DELAY_MS);
    const refreshTimer = setInterval(prefetchIfDue, REFRESH_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(prefetchIfDue);
    return () => {
      clearTimeout(startTimer);
      clearInterval(refreshTimer);
      unsubscribe();
    };
  }, [isOnline, today, stationId]);
}
