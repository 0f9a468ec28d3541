import { sql, type RawBuilder } from 'kysely';
import { addDays, type CalendarDate } from '../../time/calendarDate.ts';
import { CARE_WARNING_DAY_COUNT } from './rules.ts';
import type { PpeView } from './schemas.ts';

export function isNotRetired(today: CalendarDate): RawBuilder<boolean> {
  return sql`(ppe_items.status <> 'retired' AND ppe_items.retirement_date >= ${today})`;
}

export function isInView(view: PpeView, today: CalendarDate): RawBuilder<boolean> {
  const notRetired = isNotRetired(today);
  const horizon = addDays(today, CARE_WARNING_DAY_COUNT);
  const conditions: Record<PpeView, RawBuilder<boolean>> = {
    issued: sql`ppe_items.member_id IS NOT NULL`,
    inspection_due: sql`${notRetired} AND next_advanced_inspection <= ${horizon}`,
    cleaning_due: sql`${notRetired} AND next_cleaning <= ${horizon}`,
    repair: sql`${notRetired} AND ppe_items.status = 'repair'`,
    reserve: sql`${notRetired} AND ppe_items.member_id IS NULL`,
    retired: sql`NOT ${notRetired}`,
  };
  return conditions[view];
}

/** An issued item follows its wearer's stations. Always true without `stationId`. */
export function isAtStation(stationId: string | undefined): RawBuilder<boolean> {
  if (!stationId) return sql`true`;
  return sql`(
    ppe_items.member_id IN (SELECT member_id FROM member_stations WHERE station_id = ${stationId})
    OR (ppe_items.member_id IS NULL AND coalesce(ppe_items.station_id = ${stationId}, true))
  )`;
}
