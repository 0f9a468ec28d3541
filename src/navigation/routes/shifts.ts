import type { RouteTable } from '../routeDefinition';

export type ShiftRouteParams = Record<never, never>;

export const shiftRoutes: RouteTable<ShiftRouteParams> = {};
