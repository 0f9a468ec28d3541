import type { RouteTable } from '../routeDefinition';

export type LabelRouteParams = Record<never, never>;

export const labelRoutes: RouteTable<LabelRouteParams> = {};
