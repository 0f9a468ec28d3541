import { Suspense, useDeferredValue, useEffect, type ReactNode } from 'react';

const loadedNames = new Set<string>();

interface LazyBoundaryProps {
  /** Identifies the lazy component, whose later mounts are not deferred. */
  name: string;
  fallback?: ReactNode;
  children: ReactNode;
}

/**
 * Shows a lazy component as soon as its code has loaded. React keeps a Suspense fallback for at least
 * 300 ms, so the first load suspends in a deferred render, which leaves the previous output shown.
 */
export function LazyBoundary({ name, fallback, children }: LazyBoundaryProps): ReactNode {
  const showsChildren = useDeferredValue(true, loadedNames.has(name));

  useEffect(() => {
    if (showsChildren) loadedNames.add(name);
  }, [showsChildren, name]);

  return <Suspense fallback={fallback}>{showsChildren ? children : fallback}</Suspense>;
}
