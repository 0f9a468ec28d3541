import type { DepartmentContext, MemberContext } from '../../context.ts';
import { ApiError, assertCurrentVersion, requireFound } from '../../http/errors.ts';
import type { TimeRange } from '../../time/duration.ts';
import { getWallClockMinutes, resolveInstant } from '../../time/zonedTime.ts';
import { assertCanManageStation, assertCanViewPrivateRecords } from '../auth/permissions.ts';
import { getMembers } from '../members/service.ts';
import {
  deleteActivityRow,
  insertActivity,
  lockActivityRow,
  replaceAttendees,
  updateActivityRow,
} from './editQueries.ts';
import type { ActivityChanges, ActivityDetail, NewActivity } from './schemas.ts';
import { getActivity } from './service.ts';
import { MAX_ACTIVITY_MINUTES } from './typeSchemas.ts';
import { getActiveActivityType } from './typeService.ts';

function assertValidRange({ now, department }: DepartmentContext, range: TimeRange): void {
  if (
    range.end <= range.start ||
    getWallClockMinutes(range, department.timeZone) > MAX_ACTIVITY_MINUTES
  ) {
    throw new ApiError(400, 'invalid_activity_times', 'end must be within 24 hours after start');
  }
  if (range.start > now) {
    throw new ApiError(
      400,
      'activity_in_future',
      `start ${range.start.toISOString()} is in the future`,
    );
  }
}

async function saveAttendees(
  context: MemberContext,
  activityId: string,
  memberIds: string[],
): Promise<void> {
  for (const member of await getMembers(context, memberIds)) {
    assertCanViewPrivateRecords(context.actor, member);
  }
  await replaceAttendees(context.db, context.actor, activityId, memberIds);
}

export async function createActivity(
  context: MemberContext,
  { memberIds, start, end, ...fields }: NewActivity,
): Promise<ActivityDetail> {
  const { timeZone } = context.department;
  assertCanManageStation(context.actor, fields.stationId);
  const { minimumMinutes } = await getActiveActivityType(context, fields.typeId);
  const range = { start: resolveInstant(start, timeZone), end: resolveInstant(end, timeZone) };
  assertValidRange(context, range);

  const { id } = await insertActivity(context.db, { ...fields, ...range, minimumMinutes });
  await saveAttendees(context, id, memberIds);
  return getActivity(context, id);
}

/** An officer of another station may send `memberIds` only, to add their own members. */
export async function updateActivity(
  context: MemberContext,
  id: string,
  { memberIds, version, ...fields }: ActivityChanges,
): Promise<ActivityDetail> {
  const { db, actor, department } = context;
  const activity = requireFound(await lockActivityRow(db, id), 'activity', id);
  if (Object.keys(fields).length > 0) assertCanManageStation(actor, activity.stationId);
  if (fields.stationId) assertCanManageStation(actor, fields.stationId);
  assertCurrentVersion(activity.version, version);

  const { start, end, typeId = activity.typeId } = fields;
  const { minimumMinutes } =
    typeId === activity.typeId ? activity : await getActiveActivityType(context, typeId);
  const range = {
    start: start ? resolveInstant(start, department.timeZone) : activity.start,
    end: end ? resolveInstant(end, department.timeZone) : activity.end,
  };
  assertValidRange(context, range);

  await updateActivityRow(db, id, {
    ...fields,
    ...range,
    minimumMinutes,
  });
  if (memberIds) await saveAttendees(context, id, memberIds);
  return getActivity(context, id);
}

export async function deleteActivity({ db, actor }: MemberContext, id: string): Promise<void> {
  const activity = requireFound(await lockActivityRow(db, id), 'activity', id);
  assertCanManageStation(actor, activity.stationId);
  await deleteActivityRow(db, id);
}
