import type { Module } from '../module.ts';
import { skillRoutes } from './routes.ts';
import { createDefaultSkills } from './service.ts';

export const skillsModule: Module = {
  routes: skillRoutes,
  initializeDepartment: createDefaultSkills,
};
