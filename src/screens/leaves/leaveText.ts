import { i18n } from '../../i18n';
import type { Leave } from '../../services/leaves';
import { countDaysBetween } from '../../utils/calendarDate';
import { formatDateRange, formatDayAndMonth } from '../../utils/dateFormat';

/** `10 au 16 janvier`, or `10 janvier` for one day. */
export function formatLeaveDates({ startsOn, endsOn }: Leave): string {
  return startsOn === endsOn ? formatDayAndMonth(startsOn) : formatDateRange(startsOn, endsOn);
}

export function formatLeaveDuration({ startsOn, endsOn }: Leave): string {
  return i18n.t('leaves.dayCount', { count: countDaysBetween(startsOn, endsOn) + 1 });
}
