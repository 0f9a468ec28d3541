import type { ComponentType } from 'react';
import type { IconName } from '../components/common/Icon';
import type { MessageKey } from '../i18n';
import type { Role } from '../services/members';

export const NAVIGATION_GROUPS = [
  'schedule',
  'staff',
  'equipment',
  'territory',
  'management',
] as const;

/** A route's entry in the sidebar, the rail and the "More" screen. */
interface Destination {
  labelKey: MessageKey;
  icon: IconName;
  group: (typeof NAVIGATION_GROUPS)[number];
  /** Puts the entry in the phone's bottom bar rather than under "More". */
  isTab?: boolean;
}

export interface RouteDefinition {
  /** The URL and deep link. Parameters that it does not name go in the query string. */
  path: string;
  /** Lazily imported. Omitted for the main screens, which AppNavigator imports itself. */
  component?: ComponentType;
  /** Omitted when every role may open the screen. */
  roles?: readonly Role[];
  destination?: Destination;
}

export type RouteTable<Params> = Record<keyof Params, RouteDefinition>;

export interface NavigationItem extends Destination {
  routeName: string;
  label: string;
  isActive: boolean;
  onPress(): void;
}

export function isRoutePermitted({ roles }: RouteDefinition, role: Role): boolean {
  return roles?.includes(role) ?? true;
}
