import { useToday } from '../../hooks/useDepartmentTime';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { getWeekStart, isCalendarDate, type CalendarDate } from '../../utils/calendarDate';

interface SelectedWeek {
  weekStart: CalendarDate;
  currentWeekStart: CalendarDate;
  selectWeek(date: CalendarDate): void;
}

/** The week of the route's `date`, or the current week when that is missing or invalid. */
export function useSelectedWeek(): SelectedWeek {
  const navigation = useAppNavigation();
  const { weekStartDay } = useMembership().department;
  const today = useToday();
  const date = useRouteParams<'Availability' | 'TeamAvailability'>()?.date ?? today;
  const isValidDate = date.startsWith('20') && isCalendarDate(date);
  return {
    weekStart: getWeekStart(isValidDate ? date : today, weekStartDay),
    currentWeekStart: getWeekStart(today, weekStartDay),
    selectWeek: newDate => navigation.setParams({ date: newDate }),
  };
}
