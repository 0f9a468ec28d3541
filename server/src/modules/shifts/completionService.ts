import { z } from 'zod';
import type { DepartmentContext } from '../../context.ts';
import type { ShiftStatus } from '../../db/schema.generated.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';
import { markCrewAsWorked } from '../assignments/crewService.ts';
import { updateEndedShiftsAsCompleted } from './editQueries.ts';

export const COMPLETE_SHIFTS_JOB = defineJobType('complete_shifts', z.null());

export function getPublishedStatus(end: Date, now: Date): ShiftStatus {
  return end <= now ? 'completed' : 'confirmed';
}

/** The department's shifts that end at the same instant share one job. */
export function scheduleCompletion(context: DepartmentContext, end: Date): Promise<void> {
  const key = `${context.department.id}:${end.toISOString()}`;
  return enqueueJob(context, COMPLETE_SHIFTS_JOB, null, { runAt: end, key });
}

export async function completeEndedShifts(context: DepartmentContext): Promise<void> {
  const shifts = await updateEndedShiftsAsCompleted(context.db, context.now);
  const shiftIds = shifts.map(({ id }) => id);
  await markCrewAsWorked(context, shiftIds);
}
