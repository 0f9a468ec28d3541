import type { DepartmentContext } from '../../context.ts';
import type { ReplacementEventKind, ReplacementStatus } from '../../db/schema.generated.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { resolveAlerts } from '../alerts/service.ts';
import type { AssignmentRecord } from '../assignments/service.ts';
import type { Opening } from '../eligibility/evaluation.ts';
import { lockShift } from '../shifts/service.ts';
import { replacementAlertKinds } from './alertKinds.ts';
import { insertEvent } from './eventQueries.ts';
import {
  ACTIVE_STATUSES,
  lockRequestRow,
  selectRequests,
  updateRequestRow,
  type RequestRecord,
} from './queries.ts';

const STATUSES_BY_OUTCOME = {
  accepted: 'filled',
  claimed: 'filled',
  assigned: 'filled',
  expired: 'expired',
  withdrawn: 'cancelled',
  cancelled: 'cancelled',
  reversed: 'cancelled',
} satisfies Partial<Record<ReplacementEventKind, ReplacementStatus>>;

export async function getRequest({ db }: DepartmentContext, id: string): Promise<RequestRecord> {
  const [request] = await selectRequests(db, { id });
  return requireFound(request, 'replacement request', id);
}

/** Locks the shift and the request, then reads what the previous lock holder committed. */
export async function lockRequest(context: DepartmentContext, id: string): Promise<RequestRecord> {
  const { shiftId } = await getRequest(context, id);
  await lockShift(context, shiftId);
  await lockRequestRow(context.db, id);
  return getRequest(context, id);
}

export function isActiveRequest({ status }: RequestRecord): boolean {
  return ACTIVE_STATUSES.includes(status);
}

/** Also refuses a request whose expiry job is late. */
export function assertActiveRequest({ id, status, deadline }: RequestRecord, now: Date): void {
  if (status === 'filled')
    throw new ApiError(409, 'already_filled', `Already filled: request ${id}`);
  if (status === 'cancelled') {
    throw new ApiError(409, 'replacement_cancelled', `Request ${id} is cancelled`);
  }
  if (status === 'expired' || deadline <= now) {
    throw new ApiError(409, 'replacement_expired', `The deadline of request ${id} has passed`);
  }
}

export function toOpening(request: RequestRecord): Opening {
  const { start, end, skill, shiftType, allStations, stationId } = request;
  return { start, end, skill, type: shiftType, stationId: allStations ? null : stationId };
}

/** Sets the final status, and resolves every alert sent so far about the request. */
export async function closeRequest(
  context: DepartmentContext,
  id: string,
  outcome: keyof typeof STATUSES_BY_OUTCOME,
  fillingAssignment?: AssignmentRecord,
): Promise<void> {
  await updateRequestRow(context.db, id, {
    status: STATUSES_BY_OUTCOME[outcome],
    awaitingApproval: false,
    nextBatchAt: null,
    filledBy: fillingAssignment?.memberId,
    fillingAssignmentId: fillingAssignment?.id,
  });
  await insertEvent(context.db, id, outcome);
  await resolveAlerts(context, replacementAlertKinds, { refId: id });
}
