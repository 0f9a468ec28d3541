import type { Updateable } from 'kysely';
import type { MemberContext } from '../../context.ts';
import type { PpeEventType, PpeItems } from '../../db/schema.generated.ts';
import { ApiError, assertPermitted } from '../../http/errors.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { getToday } from '../../time/today.ts';
import { assertCanManageStation, canManageMember } from '../auth/permissions.ts';
import { setMediaReader } from '../media/attachmentService.ts';
import { getMember } from '../members/service.ts';
import { resolveSettledAlerts } from './alertService.ts';
import { insertEvent, selectEvents } from './eventQueries.ts';
import type { NewPpeEvent } from './eventSchemas.ts';
import { selectInspectionIds, updateCareDates, updateItemRow } from './queries.ts';
import { assertPlausibleDate } from './rules.ts';
import type { PpeItem } from './schemas.ts';
import { getPpeItem } from './service.ts';

type DatedEvent = NewPpeEvent & { date: CalendarDate };
type ItemChanges = Updateable<PpeItems>;
/** Checks that the event is possible, and returns what it changes in the item. */
type Transition = (
  item: PpeItem,
  event: DatedEvent,
  context: MemberContext,
) => ItemChanges | Promise<ItemChanges>;

const NO_WEARER = { memberId: null, issuedOn: null };

function assertNotRetired({ id, status }: PpeItem): void {
  if (status === 'retired') throw new ApiError(409, 'ppe_retired', `PPE item ${id} is retired`);
}

function assertNotRepeated(isRepeated: boolean, { type }: DatedEvent): void {
  if (isRepeated) throw new ApiError(409, 'ppe_event_repeated', `The PPE item is already ${type}`);
}

const issueItem: Transition = async (item, event, context) => {
  assertNotRetired(item);
  if (item.status === 'repair')
    throw new ApiError(409, 'ppe_in_repair', `PPE item ${item.id} is in repair`);
  if (!event.memberId)
    throw new ApiError(400, 'invalid_request', 'memberId is required when type is issued');
  assertNotRepeated(item.memberId === event.memberId, event);

  const wearer = await getMember(context, event.memberId);
  assertPermitted(
    canManageMember(context.actor, wearer),
    `Member ${context.actor.id} does not manage member ${wearer.id}`,
  );
  if (!wearer.active)
    throw new ApiError(409, 'ppe_wearer_inactive', `Member ${wearer.id} is inactive`);
  return { memberId: wearer.id, issuedOn: event.date };
};

const TRANSITIONS: Record<PpeEventType, Transition> = {
  issued: issueItem,
  returned: (item, event, { actor }) => {
    assertNotRepeated(item.memberId === null, event);
    if (event.stationId) assertCanManageStation(actor, event.stationId);
    return { ...NO_WEARER, stationId: event.stationId };
  },
  cleaned: () => ({}),
  sent_to_repair: (item, event) => {
    assertNotRetired(item);
    assertNotRepeated(item.status === 'repair', event);
    return { status: 'repair', statusSince: event.date };
  },
  repaired: (item, { date }, { now }) => {
    assertNotRetired(item);
    return item.status === 'repair'
      ? { status: 'in_service', statusSince: date, returnedToServiceAt: now }
      : {};
  },
  retired: (item, event) => {
    assertNotRepeated(item.status === 'retired' && item.retirementStatus !== 'overdue', event);
    return { ...NO_WEARER, status: 'retired', statusSince: event.date };
  },
  disposed: async ({ id, status, statusSince }, event, { db }) => {
    if (status !== 'retired')
      throw new ApiError(409, 'ppe_not_retired', `PPE item ${id} has status ${status}`);
    const history = await selectEvents(db, id);
    assertNotRepeated(
      history.some(({ type }) => type === 'disposed'),
      event,
    );
    return { ...NO_WEARER, status, statusSince };
  },
};

/** Adds `event` to the history of `item`, which the caller has locked, and applies it. */
export async function applyPpeEvent(
  context: MemberContext,
  item: PpeItem,
  input: NewPpeEvent,
): Promise<PpeItem> {
  const { db } = context;
  const { id: itemId } = item;
  const today = getToday(context);
  const {
    type,
    date = today,
    condition,
    cleaningReason,
    disposalMethod,
    performedBy,
    cost,
    notes,
  } = input;
  const changes = await TRANSITIONS[type](item, { ...input, date }, context);
  assertPlausibleDate(date, item.manufactureDate, today);

  const leavesWearer = item.memberId !== null && changes.memberId !== undefined;
  if (leavesWearer && type !== 'returned') {
    await insertEvent(db, { itemId, type: 'returned', date, memberId: item.memberId });
  }
  const memberId = type === 'returned' ? item.memberId : changes.memberId;
  const details = { condition, cleaningReason, disposalMethod, performedBy, cost, notes };
  await insertEvent(db, { itemId, type, date, memberId, ...details });
  await updateItemRow(db, itemId, changes);
  if (changes.memberId !== undefined) {
    const recordIds = await selectInspectionIds(db, itemId);
    await setMediaReader(context, { recordType: 'inspection', recordIds }, changes.memberId);
  }
  return refreshPpeItem(context, itemId);
}

/** Updates the item's due dates and alerts after a change to it or to its history. */
export async function refreshPpeItem(context: MemberContext, id: string): Promise<PpeItem> {
  await updateCareDates(context.db, id);
  const item = await getPpeItem(context, id);
  await resolveSettledAlerts(context, item);
  return item;
}
