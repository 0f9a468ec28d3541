import type { Module } from '../module.ts';
import { activityRoutes } from './routes.ts';
import { activityTypeRoutes } from './typeRoutes.ts';
import { createDefaultActivityTypes } from './typeService.ts';

export const activitiesModule: Module = {
  routes: [...activityTypeRoutes, ...activityRoutes],
  initializeDepartment: createDefaultActivityTypes,
};
