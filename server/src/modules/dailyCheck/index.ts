import { defineRoute, noContentSchema } from '../../http/route.ts';
import { defineJobHandler } from '../../jobs/job.ts';
import { ADMIN_ROLES } from '../auth/permissions.ts';
import type { DailyCheck, Module } from '../module.ts';
import { DAILY_CHECK_JOB, enqueueDueDailyChecks, runDailyChecks } from './service.ts';

export function createDailyCheckModule(checks: DailyCheck[]): Module {
  return {
    routes: [
      defineRoute({
        operationId: 'runDailyCheck',
        method: 'post',
        path: '/daily-check',
        roles: ADMIN_ROLES,
        status: 204,
        response: noContentSchema,
        handle: context => runDailyChecks(context, checks),
      }),
    ],
    jobHandlers: [
      { name: 'enqueue_daily_checks', schedule: '*/10 * * * *', run: enqueueDueDailyChecks },
      defineJobHandler(DAILY_CHECK_JOB, context => runDailyChecks(context, checks)),
    ],
  };
}
