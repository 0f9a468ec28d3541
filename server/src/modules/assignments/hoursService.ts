import type { DepartmentContext, MemberContext } from '../../context.ts';
import { addDays, addMonths, getWeekStart, type CalendarDate } from '../../time/calendarDate.ts';
import { convertMinutesToHours } from '../../time/duration.ts';
import { getToday } from '../../time/today.ts';
import { resolveDateRange } from '../../time/zonedTime.ts';
import { listActivityMinutes, sumActivityHours } from '../activities/service.ts';
import { assertCanViewPrivateRecords } from '../auth/permissions.ts';
import { getMember } from '../members/service.ts';
import { getTrainingHours } from '../training/recordService.ts';
import { selectMinuteTotals } from './readQueries.ts';
import type { HoursTotals, MemberHours } from './schemas.ts';

async function getHoursTotals(
  context: DepartmentContext,
  memberId: string,
  from: CalendarDate,
  to: CalendarDate,
): Promise<HoursTotals> {
  const { db, department } = context;
  const period = resolveDateRange(from, to, department.timeZone);
  const { stationMinutes, onCallMinutes, workedCount, absentCount } = await selectMinuteTotals(
    db,
    memberId,
    period,
  );
  const expectedCount = workedCount + absentCount;
  return {
    from,
    to,
    hoursWorked: convertMinutesToHours(stationMinutes + onCallMinutes),
    stationHours: convertMinutesToHours(stationMinutes),
    onCallHours: convertMinutesToHours(onCallMinutes),
    ...sumActivityHours(await listActivityMinutes(context, { memberId }, period)),
    workedCount,
    absentCount,
    attendanceRate: expectedCount === 0 ? null : workedCount / expectedCount,
  };
}

/** Checks no permission. */
export function getMonthHours(context: DepartmentContext, memberId: string): Promise<HoursTotals> {
  const monthStart = `${getToday(context).slice(0, 7)}-01`;
  return getHoursTotals(context, memberId, monthStart, addDays(addMonths(monthStart, 1), -1));
}

export async function getMemberHours(
  context: MemberContext,
  memberId: string,
): Promise<MemberHours> {
  assertCanViewPrivateRecords(context.actor, await getMember(context, memberId));
  const today = getToday(context);
  const weekStart = getWeekStart(today, context.department.weekStartDay);
  const year = today.slice(0, 4);
  const totals = {
    week: await getHoursTotals(context, memberId, weekStart, addDays(weekStart, 6)),
    month: await getMonthHours(context, memberId),
    year: await getHoursTotals(context, memberId, `${year}-01-01`, `${year}-12-31`),
  };
  const trainingHours = {
    month: await getTrainingHours(context, memberId, totals.month),
    year: await getTrainingHours(context, memberId, totals.year),
  };
  return { ...totals, trainingHours };
}
