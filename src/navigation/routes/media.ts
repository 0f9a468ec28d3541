import type { RouteTable } from '../routeDefinition';

export type MediaRouteParams = Record<never, never>;

export const mediaRoutes: RouteTable<MediaRouteParams> = {};
