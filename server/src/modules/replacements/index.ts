import { defineJobHandler } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import { ADVANCE_REQUEST_JOB, REMATCH_JOB } from './jobTypes.ts';
import { runAdvanceJob, runRematchJob } from './matchingService.ts';
import { replacementRoutes } from './routes.ts';

export const replacementsModule: Module = {
  routes: replacementRoutes,
  jobHandlers: [
    defineJobHandler(ADVANCE_REQUEST_JOB, runAdvanceJob),
    defineJobHandler(REMATCH_JOB, runRematchJob),
  ],
  runDailyCheck: runRematchJob,
};
