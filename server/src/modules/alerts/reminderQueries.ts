import type { Kysely } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';
import type { ShiftReminder } from './schemas.ts';

/** iOS keeps at most 64 scheduled notifications per app. */
const MAX_REMINDERS = 30;

export function selectShiftReminders(
  db: Kysely<DB>,
  memberId: string,
  now: Date,
): Promise<ShiftReminder[]> {
  return db
    .selectFrom('assignments')
    .innerJoin('shifts', 'shifts.id', 'assignments.shiftId')
    .innerJoin('stations', 'stations.id', 'shifts.stationId')
    .select([
      'assignments.id',
      'assignments.shiftId',
      'assignments.start',
      'assignments.end',
      'stations.name as stationName',
    ])
    .where('assignments.memberId', '=', memberId)
    .where('assignments.status', '=', 'assigned')
    .where('assignments.start', '>', now)
    .where('shifts.status', '=', 'confirmed')
    .orderBy('assignments.start')
    .limit(MAX_REMINDERS)
    .execute();
}
