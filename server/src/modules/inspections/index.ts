import type { Module } from '../module.ts';
import { checklistRoutes } from './checklistRoutes.ts';
import { createDefaultChecklists } from './checklistService.ts';
import { inspectionRoutes } from './routes.ts';

export const inspectionsModule: Module = {
  routes: [...inspectionRoutes, ...checklistRoutes],
  initializeDepartment: createDefaultChecklists,
};
