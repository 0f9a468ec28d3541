import type { Module } from '../module.ts';
import { planningRoutes } from './routes.ts';

export const planningModule: Module = { routes: planningRoutes };
