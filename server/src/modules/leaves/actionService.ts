import type { MemberContext } from '../../context.ts';
import { ApiError, assertPermitted } from '../../http/errors.ts';
import { resolveAlerts } from '../alerts/service.ts';
import { lockDutyShifts } from '../duties/service.ts';
import { getMember, listManagerIds, lockMembers } from '../members/service.ts';
import { enqueueRematch } from '../replacements/jobTypes.ts';
import { APPROVED_ALERT, CANCELLED_ALERT, leaveAlertKinds, REFUSED_ALERT } from './alertKinds.ts';
import { alertMembers } from './alertService.ts';
import { releaseAffectedDuties, withdrawOpenedRequests } from './coverageService.ts';
import { updateLeaveRow } from './queries.ts';
import type { LeaveAction, LeaveDetail } from './schemas.ts';
import { getLeave, listAffectedDuties } from './service.ts';

async function approveLeave(context: MemberContext, leave: LeaveDetail): Promise<void> {
  const { db, actor } = context;
  const replacementIds = await releaseAffectedDuties(context, leave);
  await updateLeaveRow(db, leave.id, { status: 'approved', decidedBy: actor.id, replacementIds });
  await alertMembers(context, APPROVED_ALERT, leave, [leave.memberId]);
}

async function refuseLeave(context: MemberContext, leave: LeaveDetail): Promise<void> {
  await updateLeaveRow(context.db, leave.id, { status: 'refused', decidedBy: context.actor.id });
  await alertMembers(context, REFUSED_ALERT, leave, [leave.memberId]);
}

async function cancelLeave(context: MemberContext, leave: LeaveDetail): Promise<void> {
  await updateLeaveRow(context.db, leave.id, { status: 'cancelled', decidedBy: context.actor.id });
  if (leave.status !== 'approved') return;
  await withdrawOpenedRequests(context, leave);
  await enqueueRematch(context);
  const { stationIds } = await getMember(context, leave.memberId);
  const managerIds = await listManagerIds(context, stationIds);
  await alertMembers(context, CANCELLED_ALERT, leave, [leave.memberId, ...managerIds]);
}

const ACTION_HANDLERS = { approve: approveLeave, refuse: refuseLeave, cancel: cancelLeave };
const STATUSES_BY_ACTION = { approve: 'approved', refuse: 'refused', cancel: 'cancelled' };

/** Locks the shifts that an action can change, then the member, and reads the leave again. */
async function lockLeave(context: MemberContext, id: string): Promise<LeaveDetail> {
  const leave = await getLeave(context, id);
  const duties = await listAffectedDuties(context, leave);
  await lockDutyShifts(context, [...duties, ...leave.replacements]);
  await lockMembers(context, [leave.memberId]);
  return getLeave(context, id);
}

/** A retry changes nothing and succeeds. */
export async function runLeaveAction(
  context: MemberContext,
  id: string,
  action: LeaveAction,
): Promise<LeaveDetail> {
  const leave = await lockLeave(context, id);
  if (leave.status === STATUSES_BY_ACTION[action]) return leave;
  const isAvailable = leave.actions.includes(action);
  if (!isAvailable && leave.status !== 'pending') {
    throw new ApiError(409, 'leave_closed', `Cannot ${action} leave ${id}: it is ${leave.status}`);
  }
  assertPermitted(isAvailable, `Member ${context.actor.id} cannot ${action} leave ${id}`);

  await resolveAlerts(context, leaveAlertKinds, { refId: id });
  await ACTION_HANDLERS[action](context, leave);
  return getLeave(context, id);
}
