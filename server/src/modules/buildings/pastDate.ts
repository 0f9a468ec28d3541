import type { DepartmentContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { getToday } from '../../time/today.ts';

export function assertPastDate(context: DepartmentContext, date?: CalendarDate | null): void {
  if (date && date > getToday(context)) {
    throw new ApiError(400, 'inspection_date_in_future', `date ${date} is in the future`);
  }
}
