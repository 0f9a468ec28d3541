import type { RouteTable } from '../routeDefinition';

export type AssetRouteParams = Record<never, never>;

export const assetRoutes: RouteTable<AssetRouteParams> = {};
