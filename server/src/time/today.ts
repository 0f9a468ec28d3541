import type { DepartmentContext } from '../context.ts';
import type { CalendarDate } from './calendarDate.ts';
import { toCalendarDate } from './zonedTime.ts';

export function getToday({ now, department }: DepartmentContext): CalendarDate {
  return toCalendarDate(now, department.timeZone);
}
