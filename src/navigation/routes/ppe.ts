import type { RouteTable } from '../routeDefinition';

export type PpeRouteParams = Record<never, never>;

export const ppeRoutes: RouteTable<PpeRouteParams> = {};
