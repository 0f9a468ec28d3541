import type { Module } from '../module.ts';
import { stationRoutes } from './routes.ts';

export const stationsModule: Module = { routes: stationRoutes };
