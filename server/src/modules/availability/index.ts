import type { Module } from '../module.ts';
import { availabilityRoutes } from './routes.ts';

export const availabilityModule: Module = { routes: availabilityRoutes };
