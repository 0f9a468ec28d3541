import type { RouteTable } from '../routeDefinition';

export type ReplacementRouteParams = Record<never, never>;

export const replacementRoutes: RouteTable<ReplacementRouteParams> = {};
