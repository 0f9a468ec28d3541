import type { Module } from '../module.ts';
import { calendarFeedRoutes } from './routes.ts';

export const calendarFeedsModule: Module = { routes: calendarFeedRoutes };
