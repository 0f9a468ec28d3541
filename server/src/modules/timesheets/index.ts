import type { Module } from '../module.ts';
import { createDefaultPaySettings } from './periodService.ts';
import { timesheetRoutes } from './routes.ts';

export const timesheetsModule: Module = {
  routes: timesheetRoutes,
  initializeDepartment: createDefaultPaySettings,
};
