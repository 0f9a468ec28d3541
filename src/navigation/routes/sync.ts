import type { RouteTable } from '../routeDefinition';

export type SyncRouteParams = Record<never, never>;

export const syncRoutes: RouteTable<SyncRouteParams> = {};
