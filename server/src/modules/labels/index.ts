import type { Module } from '../module.ts';
import { labelRoutes } from './routes.ts';

export const labelsModule: Module = { routes: labelRoutes };
