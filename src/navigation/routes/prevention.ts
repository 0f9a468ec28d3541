import type { RouteTable } from '../routeDefinition';

export type PreventionRouteParams = Record<never, never>;

export const preventionRoutes: RouteTable<PreventionRouteParams> = {};
