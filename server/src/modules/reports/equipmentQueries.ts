import { sql, type Kysely } from 'kysely';
import type { DB, InspectionTargetType } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';

type Period = { from: CalendarDate; to: CalendarDate };

export async function selectMaintenanceTotalsByAsset(
  db: Kysely<DB>,
  { from, to }: Period,
): Promise<Map<string, { maintenanceCount: number; cost: number }>> {
  const rows = await db
    .selectFrom('maintenanceRecords')
    .select([
      'assetId',
      sql<number>`count(*)`.as('maintenanceCount'),
      sql<number>`coalesce(sum(cost), 0)`.as('cost'),
    ])
    .where('date', '>=', from)
    .where('date', '<=', to)
    .groupBy('assetId')
    .execute();
  return new Map(rows.map(({ assetId, ...totals }) => [assetId, totals]));
}

/** A visit without a result is not an inspection. */
export async function selectInspectionCountsByTarget(
  db: Kysely<DB>,
  targetTypes: InspectionTargetType[],
  { from, to }: Period,
): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('inspections')
    .select(['targetId', sql<number>`count(*)`.as('inspectionCount')])
    .where('targetType', 'in', targetTypes)
    .where('result', 'is not', null)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .groupBy('targetId')
    .execute();
  return new Map(rows.map(row => [row.targetId, row.inspectionCount]));
}
