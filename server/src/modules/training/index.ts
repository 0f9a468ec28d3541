import type { Module } from '../module.ts';
import { complianceRoutes } from './complianceRoutes.ts';
import { courseRoutes } from './courseRoutes.ts';
import { recordRoutes } from './recordRoutes.ts';
import { sessionRoutes } from './sessionRoutes.ts';

export const trainingModule: Module = {
  routes: [...courseRoutes, ...sessionRoutes, ...recordRoutes, ...complianceRoutes],
};
