import { sql } from 'kysely';
import { calculateRate, sumBy } from '../../tables/aggregates.ts';
import { convertMinutesToHours } from '../../time/duration.ts';

export interface AssignmentTotals {
  stationMinutes: number;
  onCallMinutes: number;
  workedCount: number;
  onCallCount: number;
  absentCount: number;
}

export type HoursSummary = Record<
  'stationHours' | 'onCallHours' | 'hoursWorked' | 'workedCount' | 'onCallCount' | 'absentCount',
  number
> & {
  attendanceRate: number | null;
};

/** Selects `AssignmentTotals` from `assignments` joined with `shifts`. */
export const ASSIGNMENT_TOTAL_COLUMNS = sql`
  coalesce(sum(worked_minutes) FILTER (WHERE type = 'shift'), 0) AS station_minutes,
  coalesce(sum(worked_minutes) FILTER (WHERE type = 'on_call'), 0) AS on_call_minutes,
  count(*) FILTER (WHERE assignments.status = 'worked') AS worked_count,
  count(*) FILTER (WHERE assignments.status = 'worked' AND type = 'on_call') AS on_call_count,
  count(*) FILTER (WHERE assignments.status = 'absent') AS absent_count
`;

/** Adds the minutes of `groups`, and rounds once. */
export function summarizeHours(groups: AssignmentTotals[] = []): HoursSummary {
  const sumField = (field: keyof AssignmentTotals): number => sumBy(groups, group => group[field]);
  const workedCount = sumField('workedCount');
  const absentCount = sumField('absentCount');
  return {
    stationHours: convertMinutesToHours(sumField('stationMinutes')),
    onCallHours: convertMinutesToHours(sumField('onCallMinutes')),
    hoursWorked: convertMinutesToHours(sumField('stationMinutes') + sumField('onCallMinutes')),
    workedCount,
    onCallCount: sumField('onCallCount'),
    absentCount,
    attendanceRate: calculateRate(workedCount, workedCount + absentCount),
  };
}
