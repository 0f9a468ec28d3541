import type { RouteTable } from '../routeDefinition';

export type AvailabilityRouteParams = Record<never, never>;

export const availabilityRoutes: RouteTable<AvailabilityRouteParams> = {};
