import { lazy } from 'react';
import { OFFICER_ROLES } from '../../utils/permissions';
import type { RouteTable } from '../routeDefinition';

export type AssetRouteParams = {
  Assets: { maintenanceDue?: 'true' } | undefined;
  NewAsset: undefined;
  Asset: { assetId: string };
  EditAsset: { assetId: string };
  NewMaintenance: { assetId: string; scheduleId?: string };
};

export const assetRoutes: RouteTable<AssetRouteParams> = {
  Assets: {
    path: 'assets',
    component: lazy(() => import('../../screens/assets/AssetsScreen')),
    destination: { labelKey: 'assets.navigationLabel', icon: 'fire-truck', group: 'equipment' },
  },
  NewAsset: {
    path: 'assets/new',
    component: lazy(() => import('../../screens/assets/NewAssetScreen')),
    roles: OFFICER_ROLES,
  },
  Asset: {
    path: 'assets/:assetId',
    component: lazy(() => import('../../screens/assets/AssetScreen')),
  },
  EditAsset: {
    path: 'assets/:assetId/edit',
    component: lazy(() => import('../../screens/assets/EditAssetScreen')),
    roles: OFFICER_ROLES,
  },
  NewMaintenance: {
    path: 'assets/:assetId/maintenance/new',
    component: lazy(() => import('../../screens/assets/NewMaintenanceScreen')),
    roles: OFFICER_ROLES,
  },
};
