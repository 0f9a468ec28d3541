import { defineJobHandler } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import { COMPLETE_SHIFTS_JOB, completeEndedShifts } from './completionService.ts';
import { shiftRoutes } from './routes.ts';

export const shiftsModule: Module = {
  routes: shiftRoutes,
  jobHandlers: [defineJobHandler(COMPLETE_SHIFTS_JOB, completeEndedShifts)],
};
