import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../context.ts';

/** The members whose private records `actor` may read, optionally those of one station only. */
export interface MemberScope {
  actor: Actor;
  stationId?: string;
}

function servesAnyStation(stationIds: string[]): RawBuilder<boolean> {
  return sql`members.id IN (
    SELECT member_id FROM member_stations WHERE station_id = ANY(${stationIds})
  )`;
}

/** The SQL equivalent of `canViewPrivateRecords`, for a query that includes `members`. */
export function isInMemberScope({ actor, stationId }: MemberScope): RawBuilder<boolean> {
  const managedStationIds = actor.role === 'officer' ? actor.stationIds : [];
  const isVisible =
    actor.role === 'admin'
      ? sql`true`
      : sql`(members.id = ${actor.id} OR ${servesAnyStation(managedStationIds)})`;
  return sql`(${isVisible} AND ${stationId ? servesAnyStation([stationId]) : sql`true`})`;
}
