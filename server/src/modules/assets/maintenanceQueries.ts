import { sql, type Insertable, type Kysely, type Selectable, type Updateable } from 'kysely';
import { selectPage, TOTAL_COUNT, type Page, type PageQuery } from '../../db/pagination.ts';
import type { DB, MaintenanceRecords, MaintenanceSchedules } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { getWarningHorizon } from '../../time/dueStatus.ts';
import type {
  DueMaintenance,
  DueMaintenanceSummary,
  MaintenanceRecord,
} from './maintenanceSchemas.ts';

export type ScheduleRow = Selectable<MaintenanceSchedules>;
type DueScheduleRow = Omit<DueMaintenance, 'dueStatus'> & Omit<DueMaintenanceSummary, 'items'>;

export function selectSchedule(db: Kysely<DB>, id: string): Promise<ScheduleRow | undefined> {
  return db.selectFrom('maintenanceSchedules').selectAll().where('id', '=', id).executeTakeFirst();
}

/** The due-soon and overdue schedules, the earliest first. The counts disregard `limit`. */
export function selectDueSchedules(
  db: Kysely<DB>,
  today: CalendarDate,
  { stationId, limit }: { stationId?: string; limit?: number } = {},
): Promise<DueScheduleRow[]> {
  let query = db
    .selectFrom('maintenanceSchedules')
    .innerJoin('assets', 'assets.id', 'maintenanceSchedules.assetId')
    .selectAll('maintenanceSchedules')
    .select([
      'assets.name as assetName',
      'assets.stationId',
      TOTAL_COUNT,
      sql<number>`count(*) FILTER (WHERE next_due < ${today}) OVER ()`.as('overdueCount'),
    ])
    .where('nextDue', '<=', getWarningHorizon(today))
    .where('assets.archived', '=', false)
    .orderBy('nextDue')
    .orderBy('assets.name')
    .$narrowType<{ nextDue: CalendarDate }>();
  if (stationId) query = query.where('assets.stationId', '=', stationId);
  if (limit) query = query.limit(limit);
  return query.execute();
}

export function insertSchedule(
  db: Kysely<DB>,
  row: Insertable<MaintenanceSchedules>,
): Promise<ScheduleRow> {
  return db.insertInto('maintenanceSchedules').values(row).returningAll().executeTakeFirstOrThrow();
}

export function updateScheduleRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<MaintenanceSchedules>,
): Promise<ScheduleRow> {
  return db
    .updateTable('maintenanceSchedules')
    .set(row)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function recomputeLastMaintenance(db: Kysely<DB>, id: string): Promise<ScheduleRow> {
  return db
    .updateTable('maintenanceSchedules')
    .set({
      lastMaintenance: sql`greatest(
        baseline_date, (SELECT max(date) FROM maintenance_records WHERE schedule_id = ${id})
      )`,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteScheduleRow(db: Kysely<DB>, id: string): Promise<void> {
  await db.deleteFrom('maintenanceSchedules').where('id', '=', id).execute();
}

export function selectRecordPage(
  db: Kysely<DB>,
  assetId: string,
  page: PageQuery,
): Promise<Page<MaintenanceRecord>> {
  const query = db
    .selectFrom('maintenanceRecords')
    .selectAll()
    .where('assetId', '=', assetId)
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id');
  return selectPage(query, page);
}

export function selectRecord(db: Kysely<DB>, id: string): Promise<MaintenanceRecord | undefined> {
  return db.selectFrom('maintenanceRecords').selectAll().where('id', '=', id).executeTakeFirst();
}

export function insertRecord(
  db: Kysely<DB>,
  row: Insertable<MaintenanceRecords>,
): Promise<MaintenanceRecord> {
  return db.insertInto('maintenanceRecords').values(row).returningAll().executeTakeFirstOrThrow();
}

export async function deleteRecordRow(db: Kysely<DB>, id: string): Promise<void> {
  await db.deleteFrom('maintenanceRecords').where('id', '=', id).execute();
}
