// Each function takes a calendar date or a date-time in department time, and uses the current language.
import 'dayjs/locale/fr-ca';
import { getLanguage, i18n } from '../i18n';
import { isMultiDay, parseWallClock, toCalendarDate, type CalendarDate } from './calendarDate';
import { memoizeText } from './memoizeText';

function formatWithPatterns(value: string, frenchPattern: string, englishPattern: string): string {
  const date = parseWallClock(value);
  if (getLanguage() === 'en') return date.locale('en').format(englishPattern);
  return date
    .locale('fr-ca')
    .format(date.date() === 1 ? frenchPattern.replace('D', 'D[er]') : frenchPattern);
}

const formatDayOfDate = memoizeText((date: CalendarDate) =>
  formatWithPatterns(date, 'dddd D MMMM', 'dddd, MMMM D'),
);

const joinTimes = memoizeText((start: string, end: string) =>
  i18n.t('common.timeRange', { start, end }),
);

/** `15 janvier 2027` */
export function formatDate(value: string): string {
  return formatWithPatterns(value, 'D MMMM YYYY', 'MMMM D, YYYY');
}

/** `15 janv. 2027` */
export function formatShortDate(value: string): string {
  return formatWithPatterns(value, 'D MMM YYYY', 'MMM D, YYYY');
}

/** `15 janvier` */
export function formatDayAndMonth(value: string): string {
  return formatWithPatterns(value, 'D MMMM', 'MMMM D');
}

/** `vendredi 15 janvier` */
export function formatDay(value: string): string {
  return formatDayOfDate(toCalendarDate(value));
}

/** `janv. 2027` */
export function formatShortMonth(value: string): string {
  return formatWithPatterns(value, 'MMM YYYY', 'MMM YYYY');
}

/** `janvier 2027` */
export function formatMonth(value: string): string {
  return formatWithPatterns(value, 'MMMM YYYY', 'MMMM YYYY');
}

/** `janvier` */
export function formatMonthName(value: string): string {
  return formatWithPatterns(value, 'MMMM', 'MMMM');
}

/** `vendredi` */
export function formatWeekday(value: string): string {
  return formatWithPatterns(value, 'dddd', 'dddd');
}

/** `ven.` */
export function formatShortWeekday(value: string): string {
  return formatWithPatterns(value, 'ddd', 'ddd');
}

/** `18 h 30`, with no-break spaces. Also accepts `HH:mm`. */
export function formatTime(value: string): string {
  const [hours, minutes] = value.slice(value.indexOf('T') + 1).split(':');
  if (getLanguage() === 'en') return `${hours}:${minutes}`;
  return minutes === '00' ? `${Number(hours)}\u00a0h` : `${Number(hours)}\u00a0h\u00a0${minutes}`;
}

/** `15 janvier à 18 h` */
export function formatDateTime(value: string): string {
  return i18n.t('common.dateAtTime', { date: formatDayAndMonth(value), time: formatTime(value) });
}

/** `10 au 16 janvier`, without the year. */
export function formatDateRange(from: CalendarDate, to: CalendarDate): string {
  const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
  return i18n.t('common.dateRange', {
    from: isSameMonth
      ? formatWithPatterns(from, 'D', 'MMMM D')
      : formatWithPatterns(from, 'D MMM', 'MMM D'),
    to: isSameMonth
      ? formatWithPatterns(to, 'D MMMM', 'D')
      : formatWithPatterns(to, 'D MMM', 'MMM D'),
  });
}

/** `10 au 16 janv.`, or `31 janv.–6 févr.` across two months. */
export function formatShortDateRange(from: CalendarDate, to: CalendarDate): string {
  if (from.slice(0, 7) !== to.slice(0, 7)) {
    return [from, to].map(date => formatWithPatterns(date, 'D MMM', 'MMM D')).join('–');
  }
  return i18n.t('common.dateRange', {
    from: formatWithPatterns(from, 'D', 'MMM D'),
    to: formatWithPatterns(to, 'D MMM', 'D'),
  });
}

/** `18 h à 6 h`, or `5 au 8 février` for date-times more than a day apart. */
export function formatTimeRange(start: string, end: string): string {
  if (start.includes('T') && isMultiDay(start, end)) {
    return formatDateRange(toCalendarDate(start), toCalendarDate(end));
  }
  return joinTimes(formatTime(start), formatTime(end));
}

/** `vendredi 18 h au lundi 6 h` */
export function formatWeekdayTimeRange(start: string, end: string): string {
  const [from, to] = [start, end].map(value => `${formatWeekday(value)} ${formatTime(value)}`);
  return i18n.t('common.dateRange', { from, to });
}
