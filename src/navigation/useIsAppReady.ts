import { useEffect, useState } from 'react';
import { useSessionStore } from '../store/sessionStore';
import { useStartupStore } from '../store/startupStore';

/** Enough for the device's storage or a nearby server. After it, the screen shows its skeleton. */
const PREFETCH_TIMEOUT_MS = 100;

/** True once the session is restored, and the initial screen's data has loaded or timed out. */
export function useIsAppReady(): boolean {
  const isRestored = useSessionStore(state => state.isRestored);
  const hasPrefetched = useStartupStore(state => state.hasPrefetched);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isRestored || hasPrefetched) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), PREFETCH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isRestored, hasPrefetched]);

  return hasPrefetched || hasTimedOut;
}
