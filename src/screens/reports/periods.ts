import { i18n } from '../../i18n';
import { addDays, addMonths, getMonthRange, type CalendarDate } from '../../utils/calendarDate';
import { formatDate, formatDateRange } from '../../utils/dateFormat';

export interface ReportPeriod {
  from: CalendarDate;
  to: CalendarDate;
}

export const PERIOD_PRESETS = [
  'thisMonth',
  'lastMonth',
  'lastThreeMonths',
  'lastTwelveMonths',
  'thisYear',
  'lastYear',
] as const;

/** A period that includes today ends today, since compliance is taken on the end date. */
export function getPresetPeriod(
  preset: (typeof PERIOD_PRESETS)[number],
  today: CalendarDate,
): ReportPeriod {
  const monthStart = getMonthRange(today).from;
  const yearStart = `${today.slice(0, 4)}-01-01`;
  return {
    thisMonth: { from: monthStart, to: today },
    lastMonth: getMonthRange(addMonths(monthStart, -1)),
    lastThreeMonths: { from: addMonths(monthStart, -2), to: today },
    lastTwelveMonths: { from: addMonths(monthStart, -11), to: today },
    thisYear: { from: yearStart, to: today },
    lastYear: { from: addMonths(yearStart, -12), to: addDays(yearStart, -1) },
  }[preset];
}

/** `1er au 31 décembre 2026` */
export function formatReportPeriod({ from, to }: ReportPeriod): string {
  if (from === to) return formatDate(from);
  const year = to.slice(0, 4);
  return from.startsWith(year)
    ? i18n.t('reports.period.withYear', { range: formatDateRange(from, to), year })
    : i18n.t('common.dateRange', { from: formatDate(from), to: formatDate(to) });
}
