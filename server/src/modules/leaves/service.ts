import type { DepartmentContext, MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import type { TimeRange } from '../../time/duration.ts';
import { getToday } from '../../time/today.ts';
import { resolveDateRange } from '../../time/zonedTime.ts';
import { assertCanViewPrivateRecords, canManageMember } from '../auth/permissions.ts';
import { listDuties, type Duty } from '../duties/service.ts';
import type { Member } from '../members/schemas.ts';
import { getMember, listManagerIds } from '../members/service.ts';
import { findReplacements } from '../replacements/service.ts';
import { REQUESTED_ALERT } from './alertKinds.ts';
import { alertMembers } from './alertService.ts';
import { insertLeave, selectLeave, selectLeavePage, selectPendingLeave } from './queries.ts';
import type { Leave, LeaveAction, LeaveDetail, LeaveListQuery, NewLeave } from './schemas.ts';

export function getLeavePeriod({ department }: DepartmentContext, leave: Leave): TimeRange {
  return resolveDateRange(leave.startsOn, leave.endsOn, department.timeZone);
}

/** The member's duties that overlap the leave and have not started, drafts included. */
export function listAffectedDuties(context: DepartmentContext, leave: Leave): Promise<Duty[]> {
  return listDuties(context, {
    memberIds: [leave.memberId],
    period: getLeavePeriod(context, leave),
    startsAfter: context.now,
    includesDrafts: true,
  });
}

/** Only an administrator decides on their own leave. */
function listActions(context: MemberContext, leave: Leave, member: Member): LeaveAction[] {
  const { actor } = context;
  if (leave.status === 'approved') return leave.endsOn >= getToday(context) ? ['cancel'] : [];
  if (leave.status !== 'pending') return [];
  const canDecide =
    actor.id === member.id ? actor.role === 'admin' : canManageMember(actor, member);
  if (!canDecide) return ['cancel'];
  return [actor.id === member.id ? 'cancel' : 'refuse', 'approve'];
}

export async function getLeave(context: MemberContext, id: string): Promise<LeaveDetail> {
  const leave = requireFound(await selectLeave(context.db, id), 'leave', id);
  const member = await getMember(context, leave.memberId);
  assertCanViewPrivateRecords(context.actor, member);
  const duties = await listAffectedDuties(context, leave);
  return {
    ...leave,
    actions: listActions(context, leave, member),
    duties: duties.filter(({ shiftStatus }) => shiftStatus === 'confirmed'),
    replacements: await findReplacements(context, { ids: leave.replacementIds }),
  };
}

export function listLeaves(context: MemberContext, query: LeaveListQuery): Promise<Page<Leave>> {
  return selectLeavePage(context.db, query, { actor: context.actor, today: getToday(context) });
}

/** Returns the identical pending leave if there is one, so that a retry creates nothing. */
export async function requestLeave(context: MemberContext, input: NewLeave): Promise<LeaveDetail> {
  const member = await getMember(context, input.memberId ?? context.actor.id);
  assertCanViewPrivateRecords(context.actor, member);
  const today = getToday(context);
  if (input.endsOn < today) {
    throw new ApiError(400, 'leave_in_past', `endsOn ${input.endsOn} is before ${today}`);
  }
  const fields = { ...input, memberId: member.id, reason: input.reason ?? '' };
  const existing = await selectPendingLeave(context.db, fields);
  if (existing) return getLeave(context, existing.id);

  const { id } = await insertLeave(context.db, fields);
  const leave = await getLeave(context, id);
  await alertMembers(
    context,
    REQUESTED_ALERT,
    leave,
    await listManagerIds(context, member.stationIds),
  );
  return leave;
}
