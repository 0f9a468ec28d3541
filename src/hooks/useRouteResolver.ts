import { findFocusedRoute, getStateFromPath, LinkingContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

export interface ResolvedRoute {
  name: string;
  params?: object;
}

/** Unlike `useLinkTo`, which resets the stack, this lets a caller open a path over the current screen. */
export function useRouteResolver(): (path: string) => ResolvedRoute {
  const config = useContext(LinkingContext).options?.config;
  return useCallback(
    path => {
      const state = getStateFromPath(path, config);
      return (state && findFocusedRoute(state)) ?? { name: 'NotFound' };
    },
    [config],
  );
}
