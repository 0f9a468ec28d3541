import type { RouteTable } from '../routeDefinition';

export type AdministrationRouteParams = Record<never, never>;

export const administrationRoutes: RouteTable<AdministrationRouteParams> = {};
