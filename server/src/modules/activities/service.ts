import type { DepartmentContext, MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { assertPermitted, requireFound } from '../../http/errors.ts';
import { sumBy } from '../../tables/aggregates.ts';
import { convertMinutesToHours, type TimeRange } from '../../time/duration.ts';
import { OFFICER_ROLES } from '../auth/permissions.ts';
import {
  selectActivity,
  selectActivityMinutes,
  selectActivityPage,
  selectVisibleAttendees,
  type ActivityMinutes,
  type ActivityMinutesFilter,
} from './queries.ts';
import type { Activity, ActivityDetail, ActivityHours, ActivityListQuery } from './schemas.ts';

export function listActivities(
  { db, actor }: MemberContext,
  query: ActivityListQuery,
): Promise<Page<Activity>> {
  const attendeeId = OFFICER_ROLES.includes(actor.role) ? undefined : actor.id;
  return selectActivityPage(db, { ...query, attendeeId });
}

export async function getActivity(
  { db, actor }: MemberContext,
  id: string,
): Promise<ActivityDetail> {
  const activity = requireFound(await selectActivity(db, id), 'activity', id);
  const attendees = await selectVisibleAttendees(db, actor, id);
  assertPermitted(
    OFFICER_ROLES.includes(actor.role) || attendees.some(attendee => attendee.id === actor.id),
    `Member ${actor.id} did not attend activity ${id}`,
  );
  return { ...activity, attendees };
}

/** The paid minutes of the activities that start in `period`, by member. */
export function listActivityMinutes(
  { db }: DepartmentContext,
  filter: ActivityMinutesFilter,
  period: TimeRange,
): Promise<ActivityMinutes[]> {
  return selectActivityMinutes(db, filter, period);
}

export function sumActivityHours(groups: ActivityMinutes[] = []): ActivityHours {
  const incidentMinutes = sumBy(groups, group => (group.isIncident ? group.minutes : 0));
  const otherMinutes = sumBy(groups, group => (group.isIncident ? 0 : group.minutes));
  return {
    incidentHours: convertMinutesToHours(incidentMinutes),
    otherActivityHours: convertMinutesToHours(otherMinutes),
  };
}
