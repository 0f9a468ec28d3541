import type { DepartmentContext, MemberContext } from '../../context.ts';
import { addDays, addMonths, getWeekStart, type CalendarDate } from '../../time/calendarDate.ts';
import { getToday } from '../../time/today.ts';
import { resolveDateRange } from '../../time/zonedTime.ts';
import { listActivityMinutes, sumActivityHours } from '../activities/service.ts';
import { assertCanViewPrivateRecords } from '../auth/permissions.ts';
import { getMember } from '../members/service.ts';
import { getTrainingHours } from '../training/recordService.ts';
import { selectAssignmentTotals } from './readQueries.ts';
import type { HoursTotals, MemberHours } from './schemas.ts';
import { summarizeHours } from './totals.ts';

async function getHoursTotals(
  context: DepartmentContext,
  memberId: string,
  from: CalendarDate,
  to: CalendarDate,
): Promise<HoursTotals> {
  const { db, department } = context;
  const period = resolveDateRange(from, to, department.timeZone);
  const [assignments, activities] = await Promise.all([
    selectAssignmentTotals(db, memberId, period),
    listActivityMinutes(context, { memberId }, period),
  ]);
  return { from, to, ...summarizeHours(assignments), ...sumActivityHours(activities) };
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
  const yearNumber = today.slice(0, 4);
  const [week, month, year] = await Promise.all([
    getHoursTotals(context, memberId, weekStart, addDays(weekStart, 6)),
    getMonthHours(context, memberId),
    getHoursTotals(context, memberId, `${yearNumber}-01-01`, `${yearNumber}-12-31`),
  ]);
  const trainingHours = {
    month: await getTrainingHours(context, memberId, month),
    year: await getTrainingHours(context, memberId, year),
  };
  return { week, month, year, trainingHours };
}
