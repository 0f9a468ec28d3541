import { sql, type Kysely } from 'kysely';
import type { DB, InspectionResult } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';

export interface PpeInspection {
  id: string;
  date: CalendarDate;
  isAdvanced: boolean;
  result: InspectionResult | null;
  inspectorName: string;
  notes: string;
}

export async function selectCareTotalsByItem(
  db: Kysely<DB>,
  { from, to }: { from: CalendarDate; to: CalendarDate },
): Promise<Map<string, { cleaningCount: number; cost: number }>> {
  const rows = await db
    .selectFrom('ppeEvents')
    .select([
      'itemId',
      sql<number>`coalesce(sum(cost), 0)`.as('cost'),
      sql<number>`count(*) FILTER (WHERE type = 'cleaned')`.as('cleaningCount'),
    ])
    .where(eb => eb.between('date', from, to))
    .groupBy('itemId')
    .execute();
  return new Map(rows.map(({ itemId, ...totals }) => [itemId, totals]));
}

export function selectPpeInspections(db: Kysely<DB>, itemId: string): Promise<PpeInspection[]> {
  return db
    .selectFrom('inspections')
    .innerJoin('members', 'members.id', 'inspections.inspectorId')
    .select([
      'inspections.id',
      'date',
      'result',
      'notes',
      'displayName as inspectorName',
      sql<boolean>`details @> '{"level": "advanced"}'`.as('isAdvanced'),
    ])
    .where('targetType', '=', 'ppe')
    .where('targetId', '=', itemId)
    .orderBy('inspectedAt', 'desc')
    .execute();
}
