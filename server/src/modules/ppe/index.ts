import type { Module } from '../module.ts';
import { raisePpeAlerts } from './alertService.ts';
import { ppeOverviewRoutes } from './overviewRoutes.ts';
import { ppeRoutes } from './routes.ts';

export const ppeModule: Module = {
  routes: [...ppeRoutes, ...ppeOverviewRoutes],
  runDailyCheck: raisePpeAlerts,
};
