import type { Module } from '../module.ts';
import { mediaRoutes } from './routes.ts';
import { deleteUnattachedMedia } from './service.ts';

export const mediaModule: Module = { routes: mediaRoutes, runDailyCheck: deleteUnattachedMedia };
