import type { Actor, MemberContext } from '../../context.ts';
import { SUMMARY_ROW_COUNT, type Page } from '../../db/pagination.ts';
import { canManageStation, canViewPrivateRecords } from '../auth/permissions.ts';
import {
  selectRequestPage,
  selectRequests,
  type RequestFilter,
  type RequestRecord,
} from './queries.ts';
import { getRequest } from './requestService.ts';
import type { Replacement, ReplacementListQuery, ReplacementSummary } from './schemas.ts';

/** Keeps only what `actor` may read. */
export function toReplacement(actor: Actor, request: RequestRecord): Replacement {
  const { offers, requesterId, requesterStationIds, stationId } = request;
  const requester = { id: requesterId, stationIds: requesterStationIds };
  const ownOffer = offers.find(({ memberId }) => memberId === actor.id);
  const recipientIds = offers.map(({ memberId }) => memberId);
  return {
    offeredTo: canManageStation(actor, stationId) ? recipientIds : undefined,
    offerCount: offers.length,
    ownOffer: ownOffer ? (ownOffer.answer ?? 'pending') : null,
    ...request,
    reason: canViewPrivateRecords(actor, requester) ? request.reason : undefined,
  };
}

function buildStationFilter(actor: Actor, stationId: string | undefined): RequestFilter {
  return stationId ? { station: { id: stationId, viewerId: actor.id } } : {};
}

export async function getReplacement(context: MemberContext, id: string): Promise<Replacement> {
  return toReplacement(context.actor, await getRequest(context, id));
}

export async function findReplacements(
  { db, actor }: MemberContext,
  filter: RequestFilter,
): Promise<Replacement[]> {
  return (await selectRequests(db, filter)).map(request => toReplacement(actor, request));
}

export async function listReplacements(
  { db, actor }: MemberContext,
  { stationId, ...query }: ReplacementListQuery,
): Promise<Page<Replacement>> {
  const filter = { ...query, ...buildStationFilter(actor, stationId) };
  const { items, nextCursor } = await selectRequestPage(db, filter, actor.id);
  return { items: items.map(request => toReplacement(actor, request)), nextCursor };
}

async function summarizeRequests(
  { db, actor }: MemberContext,
  filter: RequestFilter,
): Promise<ReplacementSummary> {
  const requests = await selectRequests(db, filter, SUMMARY_ROW_COUNT);
  return {
    totalCount: requests[0]?.totalCount ?? 0,
    items: requests.map(request => toReplacement(actor, request)),
  };
}

/** The offers that the actor has to answer, at any station. */
export function summarizePendingOffers(context: MemberContext): Promise<ReplacementSummary> {
  return summarizeRequests(context, { active: true, recipientId: context.actor.id });
}

export function summarizeOpenReplacements(
  context: MemberContext,
  { stationId }: { stationId?: string },
): Promise<ReplacementSummary> {
  const filter = { active: true, ...buildStationFilter(context.actor, stationId) };
  return summarizeRequests(context, filter);
}
