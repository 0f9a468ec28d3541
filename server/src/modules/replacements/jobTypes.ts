import { z } from 'zod';
import type { DepartmentContext } from '../../context.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';

/** Expires one request, or sends its next batch, if that is due. */
export const ADVANCE_REQUEST_JOB = defineJobType(
  'advance_replacement',
  z.object({ requestId: z.uuid() }),
);

export const REMATCH_JOB = defineJobType('rematch_replacements', z.null());

/** Call after any change that can make a member eligible for a request that has no candidate. */
export function enqueueRematch(context: DepartmentContext): Promise<void> {
  return enqueueJob(context, REMATCH_JOB, null);
}
