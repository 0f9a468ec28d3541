import type { Actor, MemberContext } from '../../context.ts';
import { rangesOverlap } from '../../time/timeRanges.ts';
import { listActiveAssignments } from '../assignments/service.ts';
import { canManageStation } from '../auth/permissions.ts';
import { redactCandidate, redactEvaluation } from '../eligibility/privacy.ts';
import type { Evaluation } from '../eligibility/schemas.ts';
import { checkEligibility } from '../eligibility/service.ts';
import { findMembers } from '../members/service.ts';
import { selectEvents, type EventRecord } from './eventQueries.ts';
import { selectOffers } from './offerQueries.ts';
import type { RequestRecord } from './queries.ts';
import { getRequest, isActiveRequest, toOpening } from './requestService.ts';
import type { ReplacementDetail, ReplacementEvent, ReplacementOffer } from './schemas.ts';
import { toReplacement } from './service.ts';

async function listCrewNames(context: MemberContext, request: RequestRecord): Promise<string[]> {
  const ids = (await listActiveAssignments(context, request.shiftId))
    .filter(
      assignment => assignment.slotId !== request.slotId && rangesOverlap(assignment, request),
    )
    .map(({ memberId }) => memberId);
  return (await findMembers(context, { ids })).map(({ displayName }) => displayName);
}

/** Only the station's officers see who was offered or excluded. */
function toTimelineEvent(
  actor: Actor,
  { stationId }: RequestRecord,
  { evaluation, ...event }: EventRecord,
  offers: ReplacementOffer[],
): ReplacementEvent {
  const batch = offers.filter(({ batchNumber }) => batchNumber === event.batchNumber);
  const publicEvent = { ...event, offerCount: batch.length };
  if (!evaluation || !canManageStation(actor, stationId)) return publicEvent;
  return {
    ...publicEvent,
    offers: batch.map(offer => redactCandidate(actor, offer)),
    evaluation: redactEvaluation(actor, evaluation),
  };
}

/** An offer that can be accepted is evaluated again; otherwise the last matching run applies. */
async function explainOwnPosition(
  context: MemberContext,
  request: RequestRecord,
  offers: ReplacementOffer[],
  { eligible, excluded }: Evaluation,
): Promise<Pick<ReplacementDetail, 'ownRanking' | 'ownExclusionReasons' | 'ownWeek'>> {
  const isOwn = ({ memberId }: { memberId: string }): boolean => memberId === context.actor.id;
  const ownOffer = offers.find(offer => isOwn(offer) && !offer.withdrawn);
  if (ownOffer && isActiveRequest(request)) {
    const { reasons, week } = await checkEligibility(context, context.actor.id, toOpening(request));
    return { ownRanking: ownOffer, ownExclusionReasons: reasons, ownWeek: week };
  }
  return {
    ownRanking: ownOffer ?? eligible.find(isOwn),
    ownExclusionReasons: excluded.find(isOwn)?.reasons ?? [],
  };
}

export async function getReplacementDetail(
  context: MemberContext,
  id: string,
): Promise<ReplacementDetail> {
  const { db, actor } = context;
  const request = await getRequest(context, id);
  const offers = await selectOffers(db, id);
  const events = await selectEvents(db, id);
  const lastMatching = events.findLast(({ evaluation }) => evaluation !== null);
  const evaluation = lastMatching?.evaluation ?? { eligible: [], excluded: [] };
  const { nextBatchAt, deadline } = request;
  const hasNextBatch = evaluation.eligible.length > 0 && nextBatchAt && nextBatchAt < deadline;
  return {
    ...toReplacement(actor, request),
    ...(await explainOwnPosition(context, request, offers, evaluation)),
    nextBatchAt: hasNextBatch ? nextBatchAt : null,
    teamName: request.teamName,
    crewNames: await listCrewNames(context, request),
    timeline: events.map(event => toTimelineEvent(actor, request, event, offers)),
  };
}
