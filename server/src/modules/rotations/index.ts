import type { Module } from '../module.ts';
import { rotationRoutes } from './routes.ts';

export const rotationsModule: Module = { routes: rotationRoutes };
