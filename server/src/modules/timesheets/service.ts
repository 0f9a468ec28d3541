import type { MemberContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { groupBy } from '../../tables/aggregates.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { convertMinutesToHours } from '../../time/duration.ts';
import { toCalendarDate } from '../../time/zonedTime.ts';
import { assertCanViewPrivateRecords } from '../auth/permissions.ts';
import { getMember } from '../members/service.ts';
import { getPayPeriod } from './periodService.ts';
import {
  selectConfirmedChecksums,
  selectEntries,
  upsertConfirmation,
  type EntryRecord,
} from './queries.ts';
import type {
  Confirmation,
  OverviewQuery,
  Timesheet,
  TimesheetEntry,
  TimesheetOverview,
} from './schemas.ts';
import { calculateTotals, summarizeEntries } from './summary.ts';

function toEntry(record: EntryRecord, timeZone: string): TimesheetEntry {
  return {
    ...record,
    date: record.start === null ? record.date : toCalendarDate(record.start, timeZone),
    hours: convertMinutesToHours(record.minutes),
  };
}

function compareEntries(first: TimesheetEntry, second: TimesheetEntry): number {
  return first.date.localeCompare(second.date) || Number(first.start) - Number(second.start);
}

export async function getTimesheet(
  context: MemberContext,
  memberId: string,
  date: CalendarDate,
): Promise<Timesheet> {
  const { db, actor, department } = context;
  const member = await getMember(context, memberId);
  assertCanViewPrivateRecords(actor, member);
  const period = await getPayPeriod(context, date);
  const records = await selectEntries(db, { actor, memberId }, period);
  const checksums = await selectConfirmedChecksums(db, { firstDate: period.from, memberId });
  return {
    ...member,
    ...summarizeEntries(records, checksums.get(memberId)),
    period,
    entries: records.map(record => toEntry(record, department.timeZone)).sort(compareEntries),
  };
}

/** One summary for each member who has an entry in the period. */
export async function getTimesheetOverview(
  context: MemberContext,
  { date, stationId }: OverviewQuery,
): Promise<TimesheetOverview> {
  const { db, actor } = context;
  const period = await getPayPeriod(context, date);
  const records = await selectEntries(db, { actor, stationId }, period);
  const checksums = await selectConfirmedChecksums(db, { firstDate: period.from });
  const items = [...groupBy(records, record => record.memberId)].map(([id, memberRecords]) => {
    const [{ displayName, employeeNumber, anonymized }] = memberRecords;
    return {
      id,
      displayName,
      employeeNumber,
      anonymized,
      ...summarizeEntries(memberRecords, checksums.get(id)),
    };
  });
  return { period, items, totals: calculateTotals(records) };
}

export async function confirmOwnTimesheet(
  context: MemberContext,
  { date, checksum }: Confirmation,
): Promise<Timesheet> {
  const { db, actor, now } = context;
  const timesheet = await getTimesheet(context, actor.id, date);
  if (timesheet.checksum !== checksum) {
    throw new ApiError(
      409,
      'timesheet_changed',
      `checksum is ${timesheet.checksum}, not ${checksum}`,
    );
  }
  await upsertConfirmation(db, {
    memberId: actor.id,
    firstDate: timesheet.period.from,
    checksum,
    confirmedAt: now,
  });
  return { ...timesheet, status: 'confirmed' };
}
