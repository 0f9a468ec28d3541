import { useToday } from '../../hooks/useDepartmentTime';
import { isMultiDay } from '../../utils/calendarDate';
import { formatDayAndMonth } from '../../utils/dateFormat';

/** `15 février`, for a row whose DateTile would read as the current month. A multi-day range names its month. */
export function useOtherMonthDate({ start, end }: { start: string; end: string }): string | false {
  const isThisMonth = start.startsWith(useToday().slice(0, 7));
  return !isThisMonth && !isMultiDay(start, end) && formatDayAndMonth(start);
}
