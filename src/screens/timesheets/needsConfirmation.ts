import type { Timesheet } from '../../services/timesheets';

export function needsConfirmation({ status, period, entries }: Timesheet): boolean {
  return status !== 'confirmed' && period.lockedAt === null && entries.length > 0;
}
