import {
  sql,
  type Insertable,
  type Kysely,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import type { Actor } from '../../context.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { isInMemberScope } from '../../db/memberScope.ts';
import { selectPage, type Page } from '../../db/pagination.ts';
import type { DB, Leaves } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import type { Leave, LeaveListQuery, NewLeave } from './schemas.ts';

export interface LeaveRecord extends Leave {
  replacementIds: string[];
}

function buildLeaveQuery(
  db: Kysely<DB>,
): SelectQueryBuilder<DB, 'leaves' | 'members', LeaveRecord> {
  return db
    .selectFrom('leaves')
    .innerJoin('members', 'members.id', 'leaves.memberId')
    .selectAll('leaves')
    .select([
      'members.displayName as memberName',
      sql<string | null>`(SELECT display_name FROM members WHERE id = decided_by)`.as(
        'decidedByName',
      ),
    ]);
}

export function selectLeave(db: Kysely<DB>, id: string): Promise<LeaveRecord | undefined> {
  return buildLeaveQuery(db).where('leaves.id', '=', id).executeTakeFirst();
}

export function selectPendingLeave(
  db: Kysely<DB>,
  fields: Required<NewLeave>,
): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('leaves')
    .select('id')
    .where(eb => eb.and({ ...fields, status: 'pending' }))
    .executeTakeFirst();
}

/** An active list starts with the pending leaves; any other with the latest leave. */
export function selectLeavePage(
  db: Kysely<DB>,
  { active, own, stationId, ...page }: LeaveListQuery,
  { actor, today }: { actor: Actor; today: CalendarDate },
): Promise<Page<LeaveRecord>> {
  let query = buildLeaveQuery(db).where(eb =>
    eb.or([eb('memberId', '=', actor.id), isInMemberScope({ actor, stationId })]),
  );
  if (own !== undefined) query = query.where('memberId', own ? '=' : '<>', actor.id);
  if (active !== undefined) {
    const isActive = sql<boolean>`(
      status IN ('pending', 'approved') AND ends_on >= ${today} AND members.active
    )`;
    query = query.where(eb => (active ? isActive : eb.not(isActive)));
  }
  query = active ? query.orderBy('status').orderBy('startsOn') : query.orderBy('startsOn', 'desc');
  return selectPage(query.orderBy('leaves.id'), page);
}

export function insertLeave(db: Kysely<DB>, row: Insertable<Leaves>): Promise<{ id: string }> {
  return db.insertInto('leaves').values(row).returning('id').executeTakeFirstOrThrow();
}

export async function updateLeaveRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<Leaves>,
): Promise<void> {
  await db.updateTable('leaves').set(row).where('id', '=', id).execute();
}

/** The approved leaves of `memberIds` that end on `from` or later. */
export function selectApprovedLeaves(
  db: Kysely<DB>,
  memberIds: string[],
  from: CalendarDate,
): Promise<{ memberId: string; startsOn: CalendarDate; endsOn: CalendarDate }[]> {
  return db
    .selectFrom('leaves')
    .select(['memberId', 'startsOn', 'endsOn'])
    .where(isAnyOf('memberId', memberIds))
    .where('status', '=', 'approved')
    .where('endsOn', '>=', from)
    .execute();
}
