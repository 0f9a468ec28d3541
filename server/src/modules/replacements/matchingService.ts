import type { DepartmentContext } from '../../context.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { addMilliseconds } from '../../time/duration.ts';
import { resolveAlerts } from '../alerts/service.ts';
import type { Candidate, Evaluation } from '../eligibility/schemas.ts';
import { findCandidates } from '../eligibility/service.ts';
import { EXPIRED_ALERT, OFFERED_ALERT, UNMATCHED_ALERT } from './alertKinds.ts';
import { alertMembers, alertRequesterAndOfficers } from './alertService.ts';
import { insertEvent, selectEvents } from './eventQueries.ts';
import { ADVANCE_REQUEST_JOB } from './jobTypes.ts';
import { insertOffers } from './offerQueries.ts';
import { selectWaitingRequests, updateRequestRow, type RequestRecord } from './queries.ts';
import {
  closeRequest,
  getRequest,
  isActiveRequest,
  lockRequest,
  toOpening,
} from './requestService.ts';
import { getBatchIntervalMs } from './timing.ts';

const BATCH_SIZE = 5;

function hasPendingOffer({ offers }: RequestRecord): boolean {
  return offers.some(({ answer }) => answer === null);
}

function chooseBatch(request: RequestRecord, candidates: Candidate[]): Candidate[] {
  const preferred = candidates.find(({ memberId }) => memberId === request.preferredMemberId);
  return preferred && request.offers.length === 0 ? [preferred] : candidates.slice(0, BATCH_SIZE);
}

async function sendOffers(
  context: DepartmentContext,
  request: RequestRecord,
  batch: Candidate[],
  evaluation: Evaluation,
): Promise<void> {
  const { db, now } = context;
  const { id: requestId, deadline } = request;
  const batchNumber = request.batchCount + 1;
  const expectedBatchCount = 1 + Math.ceil(evaluation.eligible.length / BATCH_SIZE);
  const batchIntervalMs =
    request.batchIntervalMs ?? getBatchIntervalMs(deadline, now, expectedBatchCount);
  const nextBatchAt = addMilliseconds(now, batchIntervalMs);

  await insertOffers(db, { requestId, batchNumber }, batch);
  await insertEvent(db, requestId, 'offered', { batchNumber, evaluation });
  await updateRequestRow(db, requestId, {
    status: 'offered',
    batchCount: batchNumber,
    batchIntervalMs,
    nextBatchAt,
  });
  await resolveAlerts(context, [UNMATCHED_ALERT], { refId: requestId });
  await alertMembers(context, OFFERED_ALERT, request, {
    memberIds: batch.map(({ memberId }) => memberId),
    deduplicationKey: String(batchNumber),
  });
  await enqueueJob(context, ADVANCE_REQUEST_JOB, { requestId }, { runAt: nextBatchAt });
}

async function waitForRematch(
  context: DepartmentContext,
  request: RequestRecord,
  evaluation: Evaluation,
): Promise<void> {
  const { db } = context;
  const status = hasPendingOffer(request) ? 'offered' : 'open';
  await updateRequestRow(db, request.id, { status, nextBatchAt: null });
  if (status === 'offered') return;

  const events = await selectEvents(db, request.id);
  if (events.at(-1)?.kind === 'no_candidate') return;
  await insertEvent(db, request.id, 'no_candidate', { evaluation });
  await resolveAlerts(context, [UNMATCHED_ALERT], { refId: request.id });
  await alertRequesterAndOfficers(context, UNMATCHED_ALERT, request);
}

async function runMatching(context: DepartmentContext, request: RequestRecord): Promise<void> {
  const { eligible, excluded } = await findCandidates(context, toOpening(request));
  const recipientIds = new Set(request.offers.map(({ memberId }) => memberId));
  // An officer who offers a vacant slot is its requester, and can claim it instead.
  const candidates = eligible.filter(
    ({ memberId }) => !recipientIds.has(memberId) && memberId !== request.requesterId,
  );
  const batch = chooseBatch(request, candidates);
  const leavingMemberId = request.assignmentId && request.requesterId;
  const evaluation = {
    eligible: candidates.filter(candidate => !batch.includes(candidate)),
    excluded: excluded.filter(({ memberId }) => memberId !== leavingMemberId),
  };
  if (batch.length > 0) await sendOffers(context, request, batch, evaluation);
  else await waitForRematch(context, request, evaluation);
}

/** Expires the request, or runs matching, if that is due. The caller holds the shift's lock. */
export async function advanceRequest(context: DepartmentContext, id: string): Promise<void> {
  const request = await getRequest(context, id);
  if (!isActiveRequest(request)) return;
  if (request.deadline <= context.now) {
    await closeRequest(context, id, 'expired');
    await alertRequesterAndOfficers(context, EXPIRED_ALERT, request);
    return;
  }
  const { nextBatchAt, awaitingApproval } = request;
  const isBatchDue = !nextBatchAt || nextBatchAt <= context.now || !hasPendingOffer(request);
  if (isBatchDue && !awaitingApproval) await runMatching(context, request);
}

export async function runAdvanceJob(
  context: DepartmentContext,
  { requestId }: { requestId: string },
): Promise<void> {
  await lockRequest(context, requestId);
  await advanceRequest(context, requestId);
}

/** Gives each waiting request its own job, so that no transaction locks two shifts. */
export async function runRematchJob(context: DepartmentContext): Promise<void> {
  for (const { id } of await selectWaitingRequests(context.db)) {
    await enqueueJob(context, ADVANCE_REQUEST_JOB, { requestId: id });
  }
}
