import { addMonths } from '../../utils/calendarDate';
import { getMonthGridPeriod } from '../../utils/calendarPeriod';
import { buildShiftQuery, buildShiftsQuery, buildUpcomingShiftsQuery } from '../shifts';
import { buildTrainingSessionsQuery } from '../trainingSessions';
import { prefetchQuery, type WorkingSetScope } from './prefetch';

export async function prefetchShifts({
  member,
  department,
  today,
  stationId,
}: WorkingSetScope): Promise<void> {
  for (const date of [today, addMonths(today, 1)]) {
    const period = getMonthGridPeriod(date, department.weekStartDay);
    await prefetchQuery(buildShiftsQuery({ ...period, stationId }));
    await prefetchQuery(buildShiftsQuery({ ...period, memberId: member.id }));
    await prefetchQuery(buildTrainingSessionsQuery({ ...period, stationId }));
  }
  const { items } = await prefetchQuery(buildUpcomingShiftsQuery(member.id));
  for (const { id } of items) await prefetchQuery(buildShiftQuery(id));
}
