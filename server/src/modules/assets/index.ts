import type { Module } from '../module.ts';
import { raiseMaintenanceAlerts } from './dueService.ts';
import { maintenanceRoutes } from './maintenanceRoutes.ts';
import { assetRoutes } from './routes.ts';

export const assetsModule: Module = {
  routes: [...assetRoutes, ...maintenanceRoutes],
  runDailyCheck: raiseMaintenanceAlerts,
};
