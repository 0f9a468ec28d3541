import { sql, type Kysely } from 'kysely';
import { selectPage, type Page } from '../../db/pagination.ts';
import type { DB } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { isAtStation, isInView, isNotRetired } from './conditions.ts';
import {
  ppeTypeSchema,
  type PpeSetQuery,
  type PpeSummary,
  type RetirementYear,
} from './schemas.ts';

/** The members who hold an item or, with `incomplete`, the active members who lack one. */
export function selectWearerPage(
  db: Kysely<DB>,
  { stationId, incomplete, ...page }: PpeSetQuery,
  today: CalendarDate,
): Promise<Page<{ id: string }>> {
  let query = db.selectFrom('members').select('id').orderBy('searchText').orderBy('id');
  if (stationId) {
    query = query.where(
      sql<boolean>`id IN (SELECT member_id FROM member_stations WHERE station_id = ${stationId})`,
    );
  }
  const condition = incomplete
    ? sql<boolean>`active AND ${ppeTypeSchema.options.length} > (
        SELECT count(DISTINCT type) FROM ppe_items
        WHERE member_id = members.id AND ${isNotRetired(today)}
      )`
    : sql<boolean>`EXISTS (SELECT FROM ppe_items WHERE member_id = members.id)`;
  return selectPage(query.where(condition), page);
}

export function selectSummary(
  db: Kysely<DB>,
  stationId: string | undefined,
  today: CalendarDate,
): Promise<PpeSummary> {
  const count = db.fn.countAll<number>();
  return db
    .selectFrom('ppeItems')
    .select([
      count.as('itemCount'),
      count.filterWhere(isInView('inspection_due', today)).as('inspectionDueCount'),
      count.filterWhere(isInView('cleaning_due', today)).as('cleaningDueCount'),
      count.filterWhere(isInView('repair', today)).as('repairCount'),
    ])
    .where(isAtStation(stationId))
    .executeTakeFirstOrThrow();
}

/** An expired item that has not been removed yet counts in the current year. */
export function selectRetirementYears(
  db: Kysely<DB>,
  stationId: string | undefined,
  today: CalendarDate,
): Promise<RetirementYear[]> {
  return db
    .selectFrom('ppeItems')
    .select([
      sql<number>`extract(year FROM greatest(retirement_date, ${today}))`.as('year'),
      sql<number>`count(*)`.as('itemCount'),
      sql<number>`coalesce(sum(replacement_cost), 0)`.as('replacementCost'),
      sql<number>`count(*) - count(replacement_cost)`.as('unpricedCount'),
    ])
    .where('status', '<>', 'retired')
    .where(isAtStation(stationId))
    .groupBy('year')
    .execute();
}
