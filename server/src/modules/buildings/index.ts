import type { Module } from '../module.ts';
import { buildingRoutes } from './routes.ts';

export const buildingsModule: Module = { routes: buildingRoutes };
