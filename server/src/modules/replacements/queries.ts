import {
  sql,
  type Insertable,
  type Kysely,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import { selectPage, TOTAL_COUNT, type Page, type PageQuery } from '../../db/pagination.ts';
import type {
  DB,
  OfferAnswer,
  ReplacementRequests,
  ReplacementStatus,
  ShiftType,
} from '../../db/schema.generated.ts';
import { isInBlockOf } from '../../db/shiftBlocks.ts';

export const ACTIVE_STATUSES: ReplacementStatus[] = ['open', 'offered'];

/** Has no parameter, so that a reused plan can use the partial index on these statuses. */
const IS_ACTIVE = sql<boolean>`replacement_requests.status IN (${sql.join(ACTIVE_STATUSES.map(status => sql.lit(status)))})`;

export interface RequestRecord extends Selectable<ReplacementRequests> {
  stationId: string;
  stationName: string;
  teamName: string | null;
  shiftType: ShiftType;
  skill: string | null;
  requesterName: string;
  requesterStationIds: string[];
  filledByName: string | null;
  /** The offers that are not withdrawn, in sending order. */
  offers: { memberId: string; answer: OfferAnswer | null }[];
}

export interface RequestFilter {
  id?: string;
  ids?: string[];
  active?: boolean;
  status?: ReplacementStatus;
  /** Also keeps the requests of the other segments of its on-call block. */
  shiftId?: string;
  slotIds?: string[];
  assignmentIds?: string[];
  /** Keeps the requests on which this member has an unanswered offer. */
  recipientId?: string;
  /** Keeps the station's requests, and those that `viewerId` filed or has to answer. */
  station?: { id: string; viewerId: string };
}

type RequestQuery<Row> = SelectQueryBuilder<DB, 'replacementRequests' | 'shifts', Row>;

function hasUnansweredOffer(memberId: string): RawBuilder<boolean> {
  return sql<boolean>`replacement_requests.id IN (
    SELECT request_id FROM replacement_offers
    WHERE member_id = ${memberId} AND answer IS NULL AND NOT withdrawn
  )`;
}

function buildFilteredQuery(db: Kysely<DB>, filter: RequestFilter): RequestQuery<object> {
  const { id, active, status, shiftId, slotIds, assignmentIds, recipientId, station } = filter;
  let query = db
    .selectFrom('replacementRequests')
    .innerJoin('shifts', 'shifts.id', 'replacementRequests.shiftId');
  if (id) query = query.where('replacementRequests.id', '=', id);
  if (filter.ids) query = query.where(isAnyOf('replacementRequests.id', filter.ids));
  if (active !== undefined) query = query.where(eb => (active ? IS_ACTIVE : eb.not(IS_ACTIVE)));
  if (status) query = query.where('replacementRequests.status', '=', status);
  if (shiftId) query = query.where(isInBlockOf('shiftId', [shiftId]));
  if (slotIds) query = query.where(isAnyOf('slotId', slotIds));
  if (assignmentIds) query = query.where(isAnyOf('assignmentId', assignmentIds));
  if (recipientId) query = query.where(hasUnansweredOffer(recipientId));
  if (station) {
    query = query.where(eb =>
      eb.or([
        eb('stationId', '=', station.id),
        eb('requesterId', '=', station.viewerId).and('assignmentId', 'is not', null),
        hasUnansweredOffer(station.viewerId),
      ]),
    );
  }
  return query;
}

function buildRecordQuery(db: Kysely<DB>, filter: RequestFilter): RequestQuery<RequestRecord> {
  return buildFilteredQuery(db, filter)
    .selectAll('replacementRequests')
    .select([
      'shifts.stationId',
      'shifts.type as shiftType',
      sql<string>`(SELECT name FROM stations WHERE id = shifts.station_id)`.as('stationName'),
      sql<string | null>`(SELECT name FROM teams WHERE id = shifts.team_id)`.as('teamName'),
      sql<string | null>`(SELECT skill FROM slots WHERE id = slot_id)`.as('skill'),
      sql<string>`(SELECT display_name FROM members WHERE id = requester_id)`.as('requesterName'),
      sql<string | null>`(SELECT display_name FROM members WHERE id = filled_by)`.as(
        'filledByName',
      ),
      sql<string[]>`to_json(ARRAY(
        SELECT station_id FROM member_stations WHERE member_id = requester_id
      ))`.as('requesterStationIds'),
      sql<RequestRecord['offers']>`to_json(ARRAY(
        SELECT json_build_object('member_id', member_id, 'answer', answer) FROM replacement_offers
        WHERE request_id = replacement_requests.id AND NOT withdrawn
        ORDER BY batch_number, position
      ))`.as('offers'),
    ]);
}

/** In order of start time. */
export function selectRequests(
  db: Kysely<DB>,
  filter: RequestFilter,
  limit: number | null = null,
): Promise<(RequestRecord & { totalCount: number })[]> {
  return buildRecordQuery(db, filter)
    .select(TOTAL_COUNT)
    .orderBy('replacementRequests.start')
    .orderBy('replacementRequests.id')
    .limit(limit)
    .execute();
}

/** An active list starts with what `viewerId` has to answer; any other with the latest shift. */
export function selectRequestPage(
  db: Kysely<DB>,
  filter: RequestFilter & PageQuery,
  viewerId: string,
): Promise<Page<RequestRecord>> {
  const query = buildRecordQuery(db, filter);
  const orderedQuery = filter.active
    ? query
        .orderBy(hasUnansweredOffer(viewerId), 'desc')
        .orderBy('awaitingApproval', 'desc')
        .orderBy('replacementRequests.status')
        .orderBy('replacementRequests.start')
    : query.orderBy('replacementRequests.start', 'desc');
  return selectPage(orderedQuery.orderBy('replacementRequests.id'), filter);
}

/** The active requests that have no batch scheduled. */
export function selectWaitingRequests(db: Kysely<DB>): Promise<{ id: string }[]> {
  return db
    .selectFrom('replacementRequests')
    .select('id')
    .where(IS_ACTIVE)
    .where('nextBatchAt', 'is', null)
    .orderBy('start')
    .execute();
}

export async function lockRequestRow(db: Kysely<DB>, id: string): Promise<void> {
  await db
    .selectFrom('replacementRequests')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
}

export function insertRequest(
  db: Kysely<DB>,
  row: Insertable<ReplacementRequests>,
): Promise<{ id: string }> {
  return db.insertInto('replacementRequests').values(row).returning('id').executeTakeFirstOrThrow();
}

export async function updateRequestRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<ReplacementRequests>,
): Promise<void> {
  await db.updateTable('replacementRequests').set(row).where('id', '=', id).execute();
}
