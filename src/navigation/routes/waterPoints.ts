import type { RouteTable } from '../routeDefinition';

export type WaterPointRouteParams = Record<never, never>;

export const waterPointRoutes: RouteTable<WaterPointRouteParams> = {};
