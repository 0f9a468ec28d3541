import type { Module } from '../module.ts';
import { assignmentRoutes } from './routes.ts';

export const assignmentsModule: Module = { routes: assignmentRoutes };
