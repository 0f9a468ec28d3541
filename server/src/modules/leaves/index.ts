import type { Module } from '../module.ts';
import { leaveRoutes } from './routes.ts';

export const leavesModule: Module = { routes: leaveRoutes };
