import type { Module } from '../module.ts';
import { rankRoutes } from './routes.ts';
import { createDefaultRanks } from './service.ts';

export const ranksModule: Module = { routes: rankRoutes, initializeDepartment: createDefaultRanks };
