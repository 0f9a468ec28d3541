import { z } from 'zod';
import type { DepartmentContext, Dependencies } from '../../context.ts';
import { runInDepartment } from '../../db/departmentScope.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';
import { getToday } from '../../time/today.ts';
import { toLocalDateTime } from '../../time/zonedTime.ts';
import type { DailyCheck } from '../module.ts';
import { selectLastRuns, upsertLastRun } from './queries.ts';

/** Local time from which the check runs, so that its notifications do not arrive at night. */
const EARLIEST_RUN_TIME = '07:00';

export const DAILY_CHECK_JOB = defineJobType('run_daily_check', z.null());

export async function enqueueDueDailyChecks(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.getNow();
  for (const { departmentId, timeZone, lastRunOn } of await selectLastRuns(
    dependencies.database.db,
  )) {
    const [today, time = ''] = toLocalDateTime(now, timeZone).split('T');
    if (lastRunOn === today || time < EARLIEST_RUN_TIME) continue;
    await runInDepartment(dependencies, departmentId, context =>
      enqueueJob(context, DAILY_CHECK_JOB, null, { key: departmentId }),
    );
  }
}

export async function runDailyChecks(
  context: DepartmentContext,
  checks: DailyCheck[],
): Promise<void> {
  await upsertLastRun(context.db, getToday(context));
  for (const runCheck of checks) await runCheck(context);
}
