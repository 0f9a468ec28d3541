import { z } from 'zod';
import type { DepartmentContext } from '../../context.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';

export const REMATCH_JOB = defineJobType('rematch_replacements', z.null());

/** Call after any change that can make a member eligible for a request that has no candidate. */
export function enqueueRematch(context: DepartmentContext): Promise<void> {
  return enqueueJob(context, REMATCH_JOB, null);
}
