import { CommonActions } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../hooks/useMembership';
import { navigationRef } from './navigationRef';
import {
  isRoutePermitted,
  NAVIGATION_GROUPS,
  type NavigationItem,
  type RouteDefinition,
} from './routeDefinition';

/** Lets a screen list the routes without importing the table that imports it. */
export const RouteTableContext = createContext<Record<string, RouteDefinition>>({});

/** Leaves only Home under the destination, so that "back" always leads there. */
export function openDestination(routeName: string): void {
  navigationRef.dispatch(state => {
    const home = state.routes.slice(0, 1);
    const existing = state.routes.find(route => route.name === routeName);
    const routes = routeName === 'Home' ? home : [...home, existing ?? { name: routeName }];
    return CommonActions.reset({
      index: routes.length - 1,
      routes: routes.map(route => ({ ...route, state: undefined })),
    });
  });
}

/** The destinations that the member's role may open, in display order. */
export function useNavigationItems(activeRouteName?: string): NavigationItem[] {
  const { t } = useTranslation();
  const { member } = useMembership();
  const items = Object.entries(useContext(RouteTableContext)).flatMap(([routeName, route]) => {
    if (!route.destination || !isRoutePermitted(route, member.role)) return [];
    return {
      ...route.destination,
      routeName,
      label: t(route.destination.labelKey),
      isActive: routeName === activeRouteName,
      onPress: () => openDestination(routeName),
    };
  });
  return NAVIGATION_GROUPS.flatMap(group => items.filter(item => item.group === group));
}
