import type { RouteTable } from '../routeDefinition';

export type ReportRouteParams = Record<never, never>;

export const reportRoutes: RouteTable<ReportRouteParams> = {};
