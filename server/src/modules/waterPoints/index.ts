import type { Module } from '../module.ts';
import { flowTestRoutes } from './flowTestRoutes.ts';
import { waterPointRoutes } from './routes.ts';

export const waterPointsModule: Module = { routes: [...waterPointRoutes, ...flowTestRoutes] };
