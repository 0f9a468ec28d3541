import { addDays, getWeekStart } from '../../utils/calendarDate';
import { getWeekShiftDates, ownAvailabilityQuery } from '../availability';
import { deadlinesQuery } from '../availabilityDeadlines';
import { ownLeavesQuery } from '../leaves';
import { buildShiftsQuery } from '../shifts';
import { shiftTemplatesQuery } from '../shiftTemplates';
import { prefetchQuery, type WorkingSetScope } from './prefetch';

const WEEK_COUNT = 4;

export async function prefetchAvailability({
  member,
  department,
  today,
}: WorkingSetScope): Promise<void> {
  await prefetchQuery(ownAvailabilityQuery);
  await prefetchQuery(ownLeavesQuery);
  await prefetchQuery(shiftTemplatesQuery);
  for (let week = 0; week < WEEK_COUNT; week += 1) {
    const weekStart = getWeekStart(addDays(today, week * 7), department.weekStartDay);
    await prefetchQuery(buildShiftsQuery({ ...getWeekShiftDates(weekStart), memberId: member.id }));
  }
  await prefetchQuery(deadlinesQuery);
}
