import type { Actor, MemberContext } from '../../context.ts';
import { ApiError, assertPermitted, requireFound } from '../../http/errors.ts';
import { getToday } from '../../time/today.ts';
import { resolveDateRange } from '../../time/zonedTime.ts';
import { resolveAlerts } from '../alerts/service.ts';
import { assertCanManageStation, canManageStation } from '../auth/permissions.ts';
import { getStation } from '../stations/service.ts';
import { deadlineAlertKinds, REQUESTED_ALERT } from './alertKinds.ts';
import {
  deleteDeadlineRow,
  insertConfirmation,
  insertDeadline,
  selectDeadlines,
  updateDeadlineRow,
  type DeadlineRecord,
} from './queries.ts';
import { alertUnansweredMembers, sendReminders } from './reminderService.ts';
import type { Deadline, DeadlineChanges, NewDeadline } from './schemas.ts';

function toDeadline(actor: Actor, { respondents, ...deadline }: DeadlineRecord): Deadline {
  return {
    ...deadline,
    ownAnswer: respondents.find(({ id }) => id === actor.id)?.answer,
    respondents: canManageStation(actor, deadline.stationId) ? respondents : undefined,
  };
}

async function getRecord({ db }: MemberContext, id: string): Promise<DeadlineRecord> {
  const [deadline] = await selectDeadlines(db, { id });
  return requireFound(deadline, 'availability deadline', id);
}

async function getManagedRecord(context: MemberContext, id: string): Promise<DeadlineRecord> {
  const deadline = await getRecord(context, id);
  assertCanManageStation(context.actor, deadline.stationId);
  return deadline;
}

function assertValidDueDate(context: MemberContext, { dueOn, startsOn }: NewDeadline): void {
  const today = getToday(context);
  if (dueOn < today || dueOn > startsOn) {
    const detail = `dueOn ${dueOn} is not between ${today} and ${startsOn}`;
    throw new ApiError(400, 'invalid_availability_deadline', detail);
  }
}

/** The deadlines of the actor's stations whose period is not over. */
export async function listDeadlines(context: MemberContext): Promise<Deadline[]> {
  const { db, actor } = context;
  const stationIds = actor.role === 'admin' ? undefined : actor.stationIds;
  const deadlines = await selectDeadlines(db, { stationIds, minEndsOn: getToday(context) });
  return deadlines.map(deadline => toDeadline(actor, deadline));
}

export async function getDeadline(context: MemberContext, id: string): Promise<Deadline> {
  return toDeadline(context.actor, await getManagedRecord(context, id));
}

export async function createDeadline(
  context: MemberContext,
  input: NewDeadline,
): Promise<Deadline> {
  const { db, actor, department } = context;
  assertCanManageStation(actor, (await getStation(context, input.stationId)).id);
  assertValidDueDate(context, input);
  const period = resolveDateRange(input.startsOn, input.endsOn, department.timeZone);
  const deadline = await getRecord(context, (await insertDeadline(db, input, period)).id);
  await alertUnansweredMembers(context, REQUESTED_ALERT, deadline);
  return toDeadline(actor, deadline);
}

export async function updateDeadline(
  context: MemberContext,
  id: string,
  changes: DeadlineChanges,
): Promise<Deadline> {
  assertValidDueDate(context, { ...(await getManagedRecord(context, id)), ...changes });
  await updateDeadlineRow(context.db, id, changes);
  return getDeadline(context, id);
}

export async function deleteDeadline(context: MemberContext, id: string): Promise<void> {
  await getManagedRecord(context, id);
  await deleteDeadlineRow(context.db, id);
  await resolveAlerts(context, deadlineAlertKinds, { refId: id });
}

export async function remindUnansweredMembers(context: MemberContext, id: string): Promise<void> {
  await sendReminders(context, await getManagedRecord(context, id));
}

export async function confirmAvailability(context: MemberContext, id: string): Promise<void> {
  const memberId = context.actor.id;
  const { respondents } = await getRecord(context, id);
  assertPermitted(
    respondents.some(respondent => respondent.id === memberId),
    `Deadline ${id} does not apply to member ${memberId}`,
  );
  await insertConfirmation(context.db, id, memberId);
  await resolveAlerts(context, deadlineAlertKinds, { refId: id, memberId });
}
