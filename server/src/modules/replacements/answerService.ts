import type { MemberContext } from '../../context.ts';
import { assertPermitted } from '../../http/errors.ts';
import { resolveAlerts } from '../alerts/service.ts';
import { OFFERED_ALERT } from './alertKinds.ts';
import { takeRequest } from './fillService.ts';
import { advanceRequest } from './matchingService.ts';
import { updateOfferAnswer } from './offerQueries.ts';
import type { RequestRecord } from './queries.ts';
import { assertActiveRequest, isActiveRequest, lockRequest } from './requestService.ts';
import type { Replacement } from './schemas.ts';
import { getReplacement } from './service.ts';

function requireOffer(request: RequestRecord, memberId: string): RequestRecord['offers'][number] {
  const offer = request.offers.find(other => other.memberId === memberId);
  assertPermitted(offer !== undefined, `Member ${memberId} has no offer on request ${request.id}`);
  return offer;
}

/** A member who declined may still accept. The winner's retry changes nothing and succeeds. */
export async function acceptOffer(context: MemberContext, id: string): Promise<Replacement> {
  const request = await lockRequest(context, id);
  const isRetry = request.status === 'filled' && request.filledBy === context.actor.id;
  if (!isRetry) {
    assertActiveRequest(request, context.now);
    requireOffer(request, context.actor.id);
    await takeRequest(context, request, 'accepted');
  }
  return getReplacement(context, id);
}

/** Declining twice, or after the request has closed, changes nothing and succeeds. */
export async function declineOffer(context: MemberContext, id: string): Promise<Replacement> {
  const memberId = context.actor.id;
  const request = await lockRequest(context, id);
  const offer = requireOffer(request, memberId);
  if (offer.answer === null && isActiveRequest(request)) {
    await updateOfferAnswer(context.db, { requestId: id, memberId }, 'declined');
    await resolveAlerts(context, [OFFERED_ALERT], { refId: id, memberId });
    await advanceRequest(context, id);
  }
  return getReplacement(context, id);
}
