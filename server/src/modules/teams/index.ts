import type { Module } from '../module.ts';
import { teamRoutes } from './routes.ts';

export const teamsModule: Module = { routes: teamRoutes };
