import { sql, type Kysely, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../context.ts';
import { matchesSearch } from '../../db/expressions.ts';
import { isInMemberScope, isVisibleMember, type MemberScope } from '../../db/memberScope.ts';
import { selectPage, type Page } from '../../db/pagination.ts';
import type { DB } from '../../db/schema.generated.ts';
import type { TimeRange } from '../../time/duration.ts';
import type { Activity, ActivityDetail, ActivityListQuery } from './schemas.ts';

export interface ActivityMinutes {
  memberId: string;
  isIncident: boolean;
  minutes: number;
}

/** `stationId` selects the activities of that station, whoever attended them. */
export type ActivityMinutesFilter = Partial<MemberScope> & { memberId?: string };

function buildActivityQuery(
  db: Kysely<DB>,
): SelectQueryBuilder<DB, 'activities' | 'activityTypes', Activity> {
  return db
    .selectFrom('activities')
    .innerJoin('activityTypes', 'activityTypes.id', 'activities.typeId')
    .selectAll('activities')
    .select([
      'name as typeName',
      'isIncident',
      sql<number>`round(paid_minutes / 60.0, 2)`.as('paidHours'),
      sql<number>`(
        SELECT count(*) FROM activity_attendees WHERE activity_id = activities.id
      )`.as('attendeeCount'),
    ]);
}

export function selectActivityPage(
  db: Kysely<DB>,
  { stationId, search, attendeeId, ...page }: ActivityListQuery & { attendeeId?: string },
): Promise<Page<Activity>> {
  let query = buildActivityQuery(db).orderBy('start', 'desc').orderBy('activities.id', 'desc');
  if (stationId) query = query.where('stationId', '=', stationId);
  if (search) query = query.where(matchesSearch('searchText', search));
  if (attendeeId) {
    const attended = db.selectFrom('activityAttendees').where('memberId', '=', attendeeId);
    query = query.where('activities.id', 'in', attended.select('activityId'));
  }
  return selectPage(query, page);
}

export function selectActivity(
  db: Kysely<DB>,
  id: string,
): Promise<Omit<ActivityDetail, 'attendees'> | undefined> {
  return buildActivityQuery(db)
    .select(
      sql<boolean>`EXISTS (
        SELECT FROM pay_period_locks AS locks
        WHERE activities.start >= locks.start AND activities.start < locks."end"
      )`.as('isLocked'),
    )
    .where('activities.id', '=', id)
    .executeTakeFirst();
}

export function selectVisibleAttendees(
  db: Kysely<DB>,
  actor: Actor,
  activityId: string,
): Promise<ActivityDetail['attendees']> {
  return db
    .selectFrom('activityAttendees')
    .innerJoin('members', 'members.id', 'activityAttendees.memberId')
    .innerJoin('activities', 'activities.id', 'activityAttendees.activityId')
    .select([
      'members.id',
      'displayName',
      'photoKey',
      sql<number>`round(coalesce(off_duty_minutes, paid_minutes) / 60.0, 2)`.as('hours'),
      sql<boolean>`off_duty_minutes IS NOT NULL`.as('isDuringShift'),
    ])
    .where('activityId', '=', activityId)
    .where(isInMemberScope({ actor }))
    .orderBy('members.searchText')
    .execute();
}

export function selectActivityMinutes(
  db: Kysely<DB>,
  { actor, stationId, memberId }: ActivityMinutesFilter,
  period: TimeRange,
): Promise<ActivityMinutes[]> {
  let query = db
    .selectFrom('activities')
    .innerJoin('activityTypes', 'activityTypes.id', 'activities.typeId')
    .innerJoin('activityAttendees', 'activityAttendees.activityId', 'activities.id')
    .select([
      'memberId',
      'isIncident',
      sql<number>`sum(coalesce(off_duty_minutes, paid_minutes))`.as('minutes'),
    ])
    .where('start', '>=', period.start)
    .where('start', '<', period.end)
    .where(eb => eb.and({ stationId, memberId }))
    .groupBy(['memberId', 'isIncident']);
  if (actor) query = query.where(isVisibleMember('memberId', actor));
  return query.execute();
}
