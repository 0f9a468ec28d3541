import type { Module } from '../module.ts';
import { dashboardRoutes } from './routes.ts';

export const dashboardModule: Module = { routes: dashboardRoutes };
