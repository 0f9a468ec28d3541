import type { RouteTable } from '../routeDefinition';

export type SettingsRouteParams = Record<never, never>;

export const settingsRoutes: RouteTable<SettingsRouteParams> = {};
