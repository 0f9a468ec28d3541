import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekStart,
  type CalendarDate,
} from '../../time/calendarDate.ts';
import type { ReportRequest } from './request.ts';

const MAX_DAY_COUNTS = { day: 10, week: 70, month: 550 };

/** A part of a report's period, shown as one bar. */
interface Bucket {
  label: string;
  from: CalendarDate;
  to: CalendarDate;
}

interface BucketUnit {
  name: string;
  getNextStart(date: CalendarDate): CalendarDate;
  formatLabel(from: CalendarDate, to: CalendarDate): string;
}

function chooseUnit(
  { from, to, language, translate }: ReportRequest,
  weekStartDay: number,
): BucketUnit {
  const dayCount = countDaysBetween(from, to) + 1;
  const monthFormat = new Intl.DateTimeFormat(`${language}-CA`, {
    month: 'short',
    timeZone: 'UTC',
  });
  const formatMonth = (date: CalendarDate): string => monthFormat.format(new Date(date));
  const formatDayNumber = (date: CalendarDate): string =>
    date.endsWith('-01') ? translate('1er', '1') : String(Number(date.slice(8)));
  const formatDayAndMonth = (date: CalendarDate): string =>
    translate(
      `${formatDayNumber(date)} ${formatMonth(date)}`,
      `${formatMonth(date)} ${formatDayNumber(date)}`,
    );

  if (dayCount <= MAX_DAY_COUNTS.day) {
    return {
      name: translate('jour', 'day'),
      getNextStart: date => addDays(date, 1),
      formatLabel: formatDayAndMonth,
    };
  }
  if (dayCount <= MAX_DAY_COUNTS.week) {
    const isOneMonth = from.slice(0, 7) === to.slice(0, 7);
    return {
      name: translate('semaine', 'week'),
      getNextStart: date => addDays(getWeekStart(date, weekStartDay), 7),
      formatLabel: (first, last) =>
        isOneMonth && first !== last
          ? [first, last].map(formatDayNumber).join(translate(' au ', ' to '))
          : formatDayAndMonth(first),
    };
  }
  if (dayCount <= MAX_DAY_COUNTS.month) {
    const isOneYear = from.slice(0, 4) === to.slice(0, 4);
    return {
      name: translate('mois', 'month'),
      getNextStart: date => addMonths(`${date.slice(0, 7)}-01`, 1),
      formatLabel: date =>
        isOneYear ? formatMonth(date) : `${formatMonth(date)} ${date.slice(0, 4)}`,
    };
  }
  return {
    name: translate('année', 'year'),
    getNextStart: date => addMonths(`${date.slice(0, 4)}-01-01`, 12),
    formatLabel: date => date.slice(0, 4),
  };
}

/** Divides the period into days, weeks, months or years, depending on its length. */
export function dividePeriod(
  request: ReportRequest,
  weekStartDay: number,
): { buckets: Bucket[]; unitName: string } {
  const unit = chooseUnit(request, weekStartDay);
  const buckets: Bucket[] = [];
  for (let from = request.from; from <= request.to; from = unit.getNextStart(from)) {
    const unitEnd = addDays(unit.getNextStart(from), -1);
    const to = unitEnd < request.to ? unitEnd : request.to;
    buckets.push({ label: unit.formatLabel(from, to), from, to });
  }
  return { buckets, unitName: unit.name };
}
