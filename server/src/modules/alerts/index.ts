import { defineJobHandler } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import { DELIVER_ALERTS_JOB, deliverAlerts } from './service.ts';

export const alertsModule: Module = {
  routes: [],
  jobHandlers: [defineJobHandler(DELIVER_ALERTS_JOB, deliverAlerts)],
};
