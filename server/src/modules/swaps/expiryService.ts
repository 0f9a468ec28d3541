import { z } from 'zod';
import type { DepartmentContext } from '../../context.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';
import { resolveAlerts } from '../alerts/service.ts';
import { EXPIRED_ALERT, swapAlertKinds } from './alertKinds.ts';
import { alertMembers } from './alertService.ts';
import { updateOutdatedSwapsAsExpired } from './queries.ts';
import { getSwapRecord, listParticipantIds } from './service.ts';

export const EXPIRE_SWAPS_JOB = defineJobType('expire_swaps', z.null());

export function enqueueSwapExpiry(context: DepartmentContext, runAt: Date): Promise<void> {
  return enqueueJob(context, EXPIRE_SWAPS_JOB, null, { runAt });
}

/** Closes each pending swap of which one duty has started, moved or left its member. */
export async function expireOutdatedSwaps(context: DepartmentContext): Promise<void> {
  for (const { id } of await updateOutdatedSwapsAsExpired(context.db)) {
    const swap = await getSwapRecord(context, id);
    await resolveAlerts(context, swapAlertKinds, { refId: id });
    await alertMembers(context, EXPIRED_ALERT, swap, listParticipantIds(swap));
  }
}
