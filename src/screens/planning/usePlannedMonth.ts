import { useToday } from '../../hooks/useDepartmentTime';
import { useRouteParams } from '../../navigation/hooks';
import type { StationPeriod } from '../../services/planning';
import { getMonthRange, isCalendarDate } from '../../utils/calendarDate';
import { useDefaultStationId } from '../shifts/useDefaultStationId';

/** The month and station of the route's parameters. An invalid one is replaced by its default. */
export function usePlannedMonth(): StationPeriod {
  const params = useRouteParams<'Planning'>();
  const today = useToday();
  const stationId = useDefaultStationId(params?.stationId);
  const month = getMonthRange(params?.date && isCalendarDate(params.date) ? params.date : today);
  return { ...month, stationId };
}
