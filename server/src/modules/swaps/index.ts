import { defineJobHandler } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import { EXPIRE_SWAPS_JOB, expireOutdatedSwaps } from './expiryService.ts';
import { swapRoutes } from './routes.ts';

export const swapsModule: Module = {
  routes: swapRoutes,
  jobHandlers: [defineJobHandler(EXPIRE_SWAPS_JOB, expireOutdatedSwaps)],
  runDailyCheck: expireOutdatedSwaps,
};
