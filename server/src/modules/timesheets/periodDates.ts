import {
  addDays,
  addMonths,
  countDaysBetween,
  type CalendarDate,
} from '../../time/calendarDate.ts';
import type { PayPeriod, PaySettings } from './schemas.ts';

type PeriodDates = Pick<PayPeriod, 'from' | 'to'>;
type PaySchedule = Pick<PaySettings, 'frequency' | 'anchorDate'>;

function getScheduledDates(
  { frequency, anchorDate }: PaySchedule,
  date: CalendarDate,
): PeriodDates {
  if (frequency === 'weekly' || frequency === 'biweekly') {
    const dayCount = frequency === 'weekly' ? 7 : 14;
    const periodIndex = Math.floor(countDaysBetween(anchorDate, date) / dayCount);
    const from = addDays(anchorDate, periodIndex * dayCount);
    return { from, to: addDays(from, dayCount - 1) };
  }
  const month = date.slice(0, 7);
  const from = `${month}-01`;
  const to = addDays(addMonths(from, 1), -1);
  if (frequency === 'monthly') return { from, to };
  return date <= `${month}-15` ? { from, to: `${month}-15` } : { from: `${month}-16`, to };
}

/**
 * The period of `date`, which is in none of `lockedPeriods`. After a change of schedule, it is
 * shortened so that no day is exported twice.
 */
export function getOpenPeriodDates(
  schedule: PaySchedule,
  lockedPeriods: PeriodDates[],
  date: CalendarDate,
): PeriodDates {
  let { from, to } = getScheduledDates(schedule, date);
  for (const locked of lockedPeriods) {
    if (locked.to < date && locked.to >= from) from = addDays(locked.to, 1);
    if (locked.from > date && locked.from <= to) to = addDays(locked.from, -1);
  }
  return { from, to };
}
