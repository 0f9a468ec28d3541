import type { Module } from '../module.ts';
import { raiseExpiryAlerts } from './alertService.ts';
import { certificationRoutes } from './routes.ts';

export const certificationsModule: Module = {
  routes: certificationRoutes,
  runDailyCheck: raiseExpiryAlerts,
};
