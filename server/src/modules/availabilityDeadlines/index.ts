import type { Module } from '../module.ts';
import { checkDeadlines } from './reminderService.ts';
import { availabilityDeadlineRoutes } from './routes.ts';

export const availabilityDeadlinesModule: Module = {
  routes: availabilityDeadlineRoutes,
  runDailyCheck: checkDeadlines,
};
