import type { Module } from '../module.ts';
import { shiftTemplateRoutes } from './routes.ts';

export const shiftTemplatesModule: Module = { routes: shiftTemplateRoutes };
