import { sql, type Kysely } from 'kysely';
import type { DB, RiskLevel, WaterPointKind, WaterPointStatus } from '../../db/schema.generated.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';

/** A building or a water point. */
export type PreventionSite = {
  id: string;
  name: string;
  category: RiskLevel | WaterPointKind;
  /** Null for a building. */
  waterStatus: WaterPointStatus | null;
  lastInspection: CalendarDate | null;
  nextInspection: CalendarDate | null;
  /** `inspected` during the period, otherwise `due` by its end, otherwise `current`. */
  progress: 'inspected' | 'due' | 'current';
  openDeficiencyCount: number;
};

/** Every water point, and the buildings that were inspected, are due or have open deficiencies. */
export async function selectPreventionSites(
  db: Kysely<DB>,
  { from, to, stationId }: { from: CalendarDate; to: CalendarDate; stationId?: string },
): Promise<PreventionSite[]> {
  const isIncluded = sql`NOT archived AND ${stationId ? sql`station_id = ${stationId}` : sql`true`}`;
  const { rows } = await sql<PreventionSite>`
    WITH sites AS (
      SELECT id, concat_ws(' · ', address, nullif(name, '')) AS name, risk_level::text AS category,
        NULL AS water_status, last_inspection, next_inspection
      FROM buildings WHERE ${isIncluded}
      UNION ALL
      SELECT id, concat_ws(' · ', nullif(number, ''), nullif(address, '')), kind::text,
        status, last_inspection, next_inspection
      FROM water_points WHERE ${isIncluded}
    ), inspected AS (
      SELECT DISTINCT target_id FROM inspections
      WHERE target_type IN ('building', 'water_point')
        AND result IS NOT NULL AND date BETWEEN ${from} AND ${to}
    ), deficient AS (
      SELECT target_id, count(*) FROM deficiencies WHERE status = 'open' GROUP BY target_id
    ), assessed AS (
      SELECT sites.*, coalesce(deficient.count, 0) AS open_deficiency_count,
        CASE
          WHEN inspected.target_id IS NOT NULL THEN 'inspected'
          WHEN next_inspection > ${to} THEN 'current'
          ELSE 'due'
        END AS progress
      FROM sites
      LEFT JOIN inspected ON inspected.target_id = sites.id
      LEFT JOIN deficient ON deficient.target_id = sites.id
    )
    SELECT * FROM assessed
    WHERE water_status IS NOT NULL OR progress <> 'current' OR open_deficiency_count > 0
    ORDER BY water_status IS NOT NULL, next_inspection NULLS FIRST, name
  `.execute(db);
  return rows;
}
