import { useStationNameLookup } from '../../hooks/stations';
import { useToday } from '../../hooks/useDepartmentTime';
import { useRouteParams } from '../../navigation/hooks';
import type { StationPeriod } from '../../services/planning';
import { getMonthRange, isCalendarDate } from '../../utils/calendarDate';
import { formatMonth } from '../../utils/dateFormat';
import { capitalizeFirstLetter, joinDetails } from '../../utils/text';
import { useDefaultStationId } from '../shifts/useDefaultStationId';

/** The month and station of the route's parameters. An invalid one is replaced by its default. */
export function usePlannedMonth(): { period: StationPeriod; label: string } {
  const params = useRouteParams<'Planning'>();
  const today = useToday();
  const getStationName = useStationNameLookup();
  const stationId = useDefaultStationId(params?.stationId);
  const month = getMonthRange(params?.date && isCalendarDate(params.date) ? params.date : today);
  return {
    period: { ...month, stationId },
    label: joinDetails(capitalizeFirstLetter(formatMonth(month.from)), getStationName(stationId)),
  };
}
