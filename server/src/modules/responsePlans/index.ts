import type { Module } from '../module.ts';
import { responsePlanRoutes } from './routes.ts';

export const responsePlansModule: Module = { routes: responsePlanRoutes };
