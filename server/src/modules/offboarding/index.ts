import type { Module } from '../module.ts';
import { offboardingRoutes } from './routes.ts';

export const offboardingModule: Module = { routes: offboardingRoutes };
