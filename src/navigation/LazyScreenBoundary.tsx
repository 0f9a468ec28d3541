import { Suspense, useDeferredValue, useEffect, type ReactNode } from 'react';

const loadedScreenNames = new Set<string>();

interface LazyScreenBoundaryProps {
  screenName: string;
  /** False postpones the first load, as for the screen under a deep link. */
  isNeeded?: boolean;
  fallback?: ReactNode;
  children: ReactNode;
}

/**
 * Shows a lazy screen as soon as its code has loaded. React keeps a Suspense fallback for at least
 * 300 ms, so the first load suspends in a deferred render, which leaves the previous output shown.
 */
export function LazyScreenBoundary({
  screenName,
  isNeeded = true,
  fallback,
  children,
}: LazyScreenBoundaryProps): ReactNode {
  const isLoaded = loadedScreenNames.has(screenName);
  const showsScreen = useDeferredValue(isLoaded || isNeeded, isLoaded);

  useEffect(() => {
    if (showsScreen) loadedScreenNames.add(screenName);
  }, [showsScreen, screenName]);

  return <Suspense fallback={fallback}>{showsScreen ? children : fallback}</Suspense>;
}
