import { sql, type Kysely, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';
import type { TimeRange } from '../../time/duration.ts';
import type { AuditQuery } from './schemas.ts';

/** Their events repeat that of a parent record, so they are listed only when asked for by type. */
const SECONDARY_TABLES = [
  'dashboard_configs',
  'media',
  'media_attachments',
  'replacement_events',
  'rotation_teams',
  'rotation_templates',
  'shift_template_skills',
  'slots',
];

/** By table, the column that names a record to which an event refers. */
const NAME_COLUMNS = {
  activities: 'start',
  activity_types: 'name',
  assets: 'name',
  buildings: 'address',
  courses: 'name',
  members: 'display_name',
  ppe_items: 'serial',
  ranks: 'name',
  response_plans: 'title',
  shift_templates: 'name',
  shifts: 'start',
  stations: 'name',
  teams: 'name',
  water_points: 'number',
};

export type EventFilter = Omit<AuditQuery, 'from' | 'to' | 'language'> & Partial<TimeRange>;

export interface EventRecord {
  id: number;
  createdAt: Date;
  actorId: string | null;
  entityType: string;
  entityId: string | null;
  /** Read as text, so that the keys keep the names of the columns. */
  beforeJson: string | null;
  afterJson: string | null;
}

export interface RecordName {
  /** The record's id, or a skill's code. */
  key: string;
  name: string;
  isInstant: boolean;
}

function buildEventQuery(
  db: Kysely<DB>,
  { recordType, recordId, start, end, cursor, limit }: EventFilter,
): SelectQueryBuilder<DB, 'auditEvents', EventRecord> {
  let query = db
    .selectFrom('auditEvents')
    .select(['id', 'createdAt', 'actorId', 'entityType', 'entityId'])
    .select([
      sql<string | null>`before::text`.as('beforeJson'),
      sql<string | null>`after::text`.as('afterJson'),
    ])
    .where(eb => eb.and({ entityType: recordType, entityId: recordId }))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit);
  if (!recordType) query = query.where('entityType', 'not in', SECONDARY_TABLES);
  if (start) query = query.where('createdAt', '>=', start);
  if (end) query = query.where('createdAt', '<', end);
  if (cursor) {
    query = query.where(
      sql<boolean>`(created_at, id) < (SELECT created_at, id FROM audit_events WHERE id = ${cursor})`,
    );
  }
  return query;
}

/** Newest first. `cursor` is the id of the last event of the previous page. */
export function selectEvents(db: Kysely<DB>, filter: EventFilter): Promise<EventRecord[]> {
  const { memberId, limit } = filter;
  const query = buildEventQuery(db, filter);
  if (!memberId) return query.execute();

  // With OR instead of a union, PostgreSQL would read all of the member's events and sort them.
  const selectBy = (
    column: 'actorId' | 'subjectId',
  ): SelectQueryBuilder<DB & { events: EventRecord }, 'events', EventRecord> =>
    db.selectFrom(query.where(column, '=', memberId).as('events')).selectAll();
  return selectBy('actorId')
    .union(selectBy('subjectId'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

/** The names of the records among `ids`, and of every skill. */
export async function selectRecordNames(db: Kysely<DB>, ids: string[]): Promise<RecordName[]> {
  const selections = Object.entries(NAME_COLUMNS).map(
    ([tableName, columnName]) => sql`
      SELECT id::text, to_json(${sql.id(columnName)}) #>> '{}', ${sql.lit(columnName === 'start')}
      FROM ${sql.id(tableName)} WHERE id = ANY(${ids})
    `,
  );
  const { rows } = await sql<RecordName>`
    SELECT code AS key, name, false AS is_instant FROM skills
    UNION ALL ${sql.join(selections, sql` UNION ALL `)}
  `.execute(db);
  return rows;
}
