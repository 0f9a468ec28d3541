import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../context.ts';

/** The members whose private records `actor` may read, optionally those of one station only. */
export interface MemberScope {
  actor: Actor;
  stationId?: string;
}

function selectStationMemberIds(stationIds: string[]): RawBuilder<unknown> {
  return sql`SELECT member_id FROM member_stations WHERE station_id = ANY(${stationIds})`;
}

/**
 * True when `column` is the id of a member whose private records `actor` may read. Avoids OR, with
 * which PostgreSQL would test every member of the department.
 */
export function isVisibleMember(
  column: string,
  { id, role, stationIds }: Actor,
): RawBuilder<boolean> {
  const memberId = sql.ref(column);
  if (role === 'admin') return sql`true`;
  if (role !== 'officer') return sql`${memberId} = ${id}`;
  return sql`${memberId} IN (${selectStationMemberIds(stationIds)} UNION SELECT ${id}::uuid)`;
}

/** The SQL equivalent of `canViewPrivateRecords`, for a query that includes `members`. */
export function isInMemberScope({ actor, stationId }: MemberScope): RawBuilder<boolean> {
  const isAtStation = stationId
    ? sql`members.id IN (${selectStationMemberIds([stationId])})`
    : sql`true`;
  return sql`(${isVisibleMember('members.id', actor)} AND ${isAtStation})`;
}

/** Selects the members first, so that PostgreSQL can use an index on `column`, also inside a UNION. */
export function refersToMemberInScope(column: string, scope: MemberScope): RawBuilder<boolean> {
  if (scope.actor.role === 'admin' && !scope.stationId) return sql`true`;
  return sql`${sql.ref(column)} = ANY(ARRAY(SELECT id FROM members WHERE ${isInMemberScope(scope)}))`;
}
