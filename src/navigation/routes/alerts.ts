import type { RouteTable } from '../routeDefinition';

export type AlertRouteParams = Record<never, never>;

export const alertRoutes: RouteTable<AlertRouteParams> = {};
