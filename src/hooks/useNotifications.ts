import { CommonActions } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { navigationRef } from '../navigation/navigationRef';
import { markAlertsRead } from '../services/alerts';
import { reportUnexpectedError } from '../services/crashReporting';
import { invalidateTopics } from '../services/queryClient';
import { useNotificationStatusStore } from '../store/notificationStore';
import { useUnreadAlerts } from './alerts';
import { useRouteResolver, type ResolvedRoute } from './useRouteResolver';

function subscribeToNavigation(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

/** Undefined until the navigator is ready. */
function getCurrentRoute(): ResolvedRoute | undefined {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
}

function isRouteShowing(current: ResolvedRoute, target: ResolvedRoute): boolean {
  const currentParams = new Map(Object.entries(current.params ?? {}));
  return (
    current.name === target.name &&
    Object.entries(target.params ?? {}).every(([name, value]) => currentParams.get(name) === value)
  );
}

/** Opens tapped notifications, and marks an alert as read once its screen is in view. */
export function useNotifications(): void {
  const resolveRoute = useRouteResolver();
  const currentRoute = useSyncExternalStore(subscribeToNavigation, getCurrentRoute);
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const pendingPath = useNotificationStatusStore(state => state.pendingPath);
  const unreadAlerts = useUnreadAlerts().data?.items;

  useEffect(() => {
    if (!currentRoute || !pendingPath) return;
    useNotificationStatusStore.setState({ pendingPath: undefined });
    const { name, params } = resolveRoute(pendingPath);
    navigationRef.dispatch(CommonActions.navigate(name, params, { pop: name === 'Home' }));
  }, [currentRoute, pendingPath, resolveRoute]);

  useEffect(() => {
    if (!currentRoute || !isFocused || !unreadAlerts) return;
    const visibleAlerts = unreadAlerts.filter(({ path }) =>
      isRouteShowing(currentRoute, resolveRoute(path)),
    );
    if (visibleAlerts.length === 0) return;
    markAlertsRead(visibleAlerts.map(({ id }) => id))
      .then(() => invalidateTopics(new Set(['alerts'])))
      .catch(reportUnexpectedError);
  }, [currentRoute, isFocused, unreadAlerts, resolveRoute]);
}
