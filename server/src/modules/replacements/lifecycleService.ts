// Other modules call these functions after their own write, while they hold the shift's lock.
import type { DepartmentContext } from '../../context.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { TimeRange } from '../../time/duration.ts';
import { clipRange, rangesOverlap } from '../../time/timeRanges.ts';
import { resolveAlerts } from '../alerts/service.ts';
import type { AssignmentRecord } from '../assignments/service.ts';
import { getShift } from '../shifts/service.ts';
import { OFFERED_ALERT } from './alertKinds.ts';
import { insertEvent } from './eventQueries.ts';
import { ADVANCE_REQUEST_JOB, enqueueRematch } from './jobTypes.ts';
import { advanceRequest } from './matchingService.ts';
import { updateOffersAsWithdrawn } from './offerQueries.ts';
import {
  selectRequests,
  updateRequestRow,
  type RequestFilter,
  type RequestRecord,
} from './queries.ts';
import { closeRequest } from './requestService.ts';
import { listTargetRanges } from './targetService.ts';
import { getDefaultDeadline } from './timing.ts';

async function cancelRequests(context: DepartmentContext, filter: RequestFilter): Promise<void> {
  for (const { id } of await selectRequests(context.db, { ...filter, active: true })) {
    await closeRequest(context, id, 'cancelled');
  }
  await enqueueRematch(context);
}

export function handleShiftCancelled(context: DepartmentContext, shiftId: string): Promise<void> {
  return cancelRequests(context, { shiftId });
}

export function handleSlotsRemoved(context: DepartmentContext, slotIds: string[]): Promise<void> {
  return cancelRequests(context, { slotIds });
}

/** For assignments that left the status `assigned`. */
export function handleAssignmentsCancelled(
  context: DepartmentContext,
  assignmentIds: string[],
): Promise<void> {
  return cancelRequests(context, { assignmentIds });
}

export async function handleSlotAssigned(
  context: DepartmentContext,
  ...assignments: AssignmentRecord[]
): Promise<void> {
  const slotIds = assignments.map(({ slotId }) => slotId);
  for (const request of await selectRequests(context.db, { active: true, slotIds })) {
    const assignment = assignments.find(
      other => other.slotId === request.slotId && rangesOverlap(request, other),
    );
    if (assignment) await closeRequest(context, request.id, 'assigned', assignment);
  }
}

/** A partial request is about fixed hours, so it keeps those that the shift still covers. */
function findMovedRange(request: RequestRecord, targetRanges: TimeRange[]): TimeRange | undefined {
  if (!request.isPartial) return targetRanges[0];
  const bounds = targetRanges.find(range => rangesOverlap(range, request));
  return bounds && clipRange(request, bounds);
}

async function restartRequest(
  context: DepartmentContext,
  requestId: string,
  range: TimeRange,
): Promise<void> {
  const { db, now } = context;
  const deadline = getDefaultDeadline(range.start, now);
  await updateOffersAsWithdrawn(db, { requestId });
  await resolveAlerts(context, [OFFERED_ALERT], { refId: requestId });
  await updateRequestRow(db, requestId, { ...range, deadline, batchIntervalMs: null });
  await insertEvent(db, requestId, 'restarted');
  await enqueueJob(context, ADVANCE_REQUEST_JOB, { requestId }, { runAt: deadline });
  await advanceRequest(context, requestId);
}

export async function handleShiftMoved(context: DepartmentContext, shiftId: string): Promise<void> {
  const shift = await getShift(context, shiftId);
  for (const request of await selectRequests(context.db, { shiftId, active: true })) {
    const range = findMovedRange(request, await listTargetRanges(context, shift, request));
    if (range) await restartRequest(context, request.id, range);
    else await closeRequest(context, request.id, 'cancelled');
  }
  await enqueueRematch(context);
}

/** Withdraws the member's pending offers. It locks no shift: jobs send any batch that is then due. */
export async function handleMemberDeactivated(
  context: DepartmentContext,
  memberId: string,
): Promise<void> {
  const requests = await selectRequests(context.db, { active: true, recipientId: memberId });
  for (const { id: requestId } of requests) {
    await updateOffersAsWithdrawn(context.db, { requestId, memberId });
    await resolveAlerts(context, [OFFERED_ALERT], { refId: requestId, memberId });
    await enqueueJob(context, ADVANCE_REQUEST_JOB, { requestId });
  }
}
