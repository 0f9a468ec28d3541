import { createHash } from 'node:crypto';
import { sumBy } from '../../tables/aggregates.ts';
import { convertMinutesToHours } from '../../time/duration.ts';
import type { EntryRecord } from './queries.ts';
import type { Timesheet, TimesheetTotals } from './schemas.ts';

export function sumHours(entries: EntryRecord[]): number {
  return convertMinutesToHours(sumBy(entries, entry => entry.minutes));
}

export function calculateTotals(entries: EntryRecord[]): TimesheetTotals {
  const sumKind = (kind: EntryRecord['kind']): number =>
    sumHours(entries.filter(entry => entry.kind === kind));
  return {
    stationHours: sumKind('shift'),
    onCallHours: sumKind('on_call'),
    trainingHours: sumKind('training'),
    incidentHours: sumKind('incident'),
    otherActivityHours: sumKind('other_activity'),
    totalHours: sumHours(entries),
  };
}

/** Ignores names and pay codes, whose changes do not alter what the member confirmed. */
function calculateChecksum(entries: EntryRecord[]): string {
  const values = entries.map(({ id, kind, start, date, minutes }) => [
    id,
    kind,
    start?.getTime() ?? date,
    minutes,
  ]);
  return createHash('sha256').update(JSON.stringify(values)).digest('hex');
}

/** `entries` are those of one member. */
export function summarizeEntries(
  entries: EntryRecord[],
  confirmedChecksum: string | undefined,
): Pick<Timesheet, 'totals' | 'checksum' | 'status'> {
  const totals = calculateTotals(entries);
  const checksum = calculateChecksum(entries);
  if (confirmedChecksum === undefined) return { totals, checksum, status: 'unconfirmed' };
  return { totals, checksum, status: checksum === confirmedChecksum ? 'confirmed' : 'changed' };
}
