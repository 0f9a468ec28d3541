import type { RouteTable } from '../routeDefinition';

export type InspectionRouteParams = Record<never, never>;

export const inspectionRoutes: RouteTable<InspectionRouteParams> = {};
