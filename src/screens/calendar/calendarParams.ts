import type { ShiftRouteParams } from '../../navigation/routes/shifts';
import { isCalendarDate, type CalendarDate } from '../../utils/calendarDate';
import type { CalendarView } from '../../utils/calendarPeriod';

export const SHIFT_FILTERS = ['mine', 'understaffed', 'cancelled'] as const;
export type ShiftFilter = (typeof SHIFT_FILTERS)[number];

export interface CalendarParams {
  view: CalendarView;
  selectedDate: CalendarDate;
  filter: ShiftFilter | undefined;
}

/** Replaces a missing or invalid route parameter with its default. */
export function parseCalendarParams(
  params: ShiftRouteParams['Calendar'],
  today: CalendarDate,
): CalendarParams {
  return {
    view: params?.view === 'week' ? 'week' : 'month',
    selectedDate: params?.date && isCalendarDate(params.date) ? params.date : today,
    filter: SHIFT_FILTERS.find(filter => filter === params?.filter),
  };
}
